import times from "lodash/times";
import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import ListCard from "./ListCard";

/** A skeleton of `rowCount` list rows. */
export default function LoadingState({ rowCount = 4 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <ListCard>
        {times(rowCount, (index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
  shape: { borderRadius: RADIUS.control, backgroundColor: tones.neutral.fill },
  tile: { width: 44, height: 44 },
  title: { width: "65%", height: 14 },
  subtitle: { width: "40%", height: 12 },
}));
