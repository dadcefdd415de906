import { View } from "react-native";

import { SPECIALTIES, SPECIALTY_LABELS } from "../../domain/specialties";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import FieldFrame from "../form/FieldFrame";
import AppText from "../ui/AppText";
import IconTile from "../ui/IconTile";
import Touchable from "../ui/Touchable";

export default function SpecialtyField({ value, error, onChange }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <FieldFrame label="Specialty" isRequired error={error}>
      <View role="radiogroup" aria-label="Specialty" style={styles.options}>
        {SPECIALTIES.map((specialty) => (
          <Touchable
            key={specialty}
            role="radio"
            aria-label={SPECIALTY_LABELS[specialty]}
            aria-checked={specialty === value}
            onPress={() => onChange(specialty)}
            style={[
              styles.option,
              !isNarrow && styles.equalWidth,
              Boolean(error) && styles.invalid,
              specialty === value && styles.selected,
            ]}
          >
            <IconTile icon={SPECIALTY_ICONS[specialty]} tone={specialty} />
            <AppText variant="label" color={specialty === value ? "info" : "text"} isCentered>
              {SPECIALTY_LABELS[specialty]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: "31%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm + 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
  },
  equalWidth: { flexBasis: "31%" },
  invalid: { borderColor: tones.danger.text },
  selected: {
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tones.info.fill,
  },
}));
