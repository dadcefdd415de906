import { useServices } from "../../context/ServicesContext";
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** One outlined option of a group. `role` is "radio" or "checkbox". */
export default function OptionButton({ label, role, isSelected, hasError, onPress, style }) {
  const { haptics } = useServices();
  const styles = useStyles();

  function handlePress() {
    haptics.notifySelection();
    return onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.option, hasError && styles.invalid, isSelected && styles.selected, style]}
    >
      {role === "checkbox" && (
        <Icon
          name={isSelected ? "checkbox" : "square-outline"}
          size={18}
          color={isSelected ? "info" : "mutedText"}
          style={styles.checkIcon}
        />
      )}
      <AppText
        variant="label"
        color={isSelected ? "info" : "text"}
        isCentered={role === "radio"}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // The padding absorbs the thicker border of a selected option, so its size does not change.
  option: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tones.info.fill,
  },
  invalid: { borderColor: tones.danger.text },
  checkIcon: { marginLeft: SPACING.sm },
  label: { flexShrink: 1, paddingHorizontal: SPACING.sm },
}));
