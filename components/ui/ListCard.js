import { Children } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../styles/theme";
import Card from "./Card";

/** A card of a few rows with dividers. Use CardList when the row count is unbounded. */
export default function ListCard({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
