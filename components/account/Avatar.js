import { StyleSheet, View } from "react-native";

import { getOutlinedFill, RADIUS, useTheme } from "../../styles/theme";
import AppText from "../ui/AppText";

function getInitials(name) {
  // Destructuring reads a whole code point, where indexing would split a surrogate pair.
  const initials = name.split(/\s+/).map(([initial]) => initial);
  const outerInitials = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  return outerInitials.join("").toUpperCase();
}

export default function Avatar({ member, isLarge = false }) {
  const { tones } = useTheme();
  const tone = member.isActive ? "info" : "neutral";
  return (
    <View
      aria-hidden
      style={[styles.circle, isLarge && styles.large, getOutlinedFill(tones[tone])]}
    >
      <AppText variant={isLarge ? "title" : "strong"} color={tone} allowFontScaling={false}>
        {getInitials(member.displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  large: { width: 60, height: 60 },
});
