import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, createThemedStyles, SPACING } from "../../styles/theme";
import { formatNumber } from "../../utils/format";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

// iOS has no tab role. VoiceOver reads the children of a "tabbar" as tabs.
const TAB_LIST_ROLE = Platform.select({ ios: "tabbar", default: "tablist" });

/** Each of `tabs` is `{ name, title, icon, count }`; a count of zero is not shown. */
export default function TabBar({ tabs, activeTabName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function renderTab({ name, title, icon, count }) {
    const isActive = name === activeTabName;
    const color = isActive ? "primary" : "mutedText";
    const label = count > 0 ? `${title} ${formatNumber(count)}` : title;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={() => onSelect(name)}
        style={styles.tab}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText
          variant="caption"
          weight={isActive ? "semibold" : "medium"}
          color={color}
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View collapsable={false} accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
        {tabs.map(renderTab)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: "row" },
  tab: { flex: 1, minHeight: 52, alignItems: "center", paddingTop: 6, paddingBottom: SPACING.xs },
}));
