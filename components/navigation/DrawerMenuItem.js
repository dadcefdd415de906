import { BUTTON_HEIGHT, createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import { formatNumber } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** `counter` is an optional `{ count, tone, description }`. */
export default function DrawerMenuItem({ title, icon, counter, isActive, onPress }) {
  const styles = useStyles();
  const color = isActive ? "info" : "text";
  const hasCount = counter?.count > 0;
  return (
    <Touchable
      aria-label={title}
      // Android keeps the previous value when it becomes undefined.
      aria-valuetext={hasCount ? `${counter.count} ${counter.description}` : ""}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.active]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
      <AppText weight="medium" color={color} style={styles.title}>
        {title}
      </AppText>
      {hasCount && <Chip label={formatNumber(counter.count)} tone={counter.tone} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  item: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: tones.info.fill },
  title: { flex: 1 },
}));
