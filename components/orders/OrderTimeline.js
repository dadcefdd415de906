import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useNow } from "../../hooks/useNow";
import { useOrderTimeline } from "../../hooks/useOrders";
import { SPACING } from "../../styles/theme";
import { formatRelativeDateTime, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

function TimelineEntry({ entry, now }) {
  const isNarrowLayout = useIsNarrowLayout();
  const isCancellation = entry.status === "cancelled";
  return (
    <View accessible style={styles.entry}>
      <Icon
        name={isCancellation ? "close-circle" : "checkmark-circle"}
        size={20}
        color={isCancellation ? "neutral" : "success"}
      />
      <View style={styles.text}>
        <View style={!isNarrowLayout && styles.headingRow}>
          <AppText variant="label">{entry.title}</AppText>
          <AppText variant="detail" color="mutedText">
            {formatRelativeDateTime(entry.at, now)}
          </AppText>
        </View>
        <AppText variant="caption" color="mutedText">
          {joinParts([entry.byName, entry.note])}
        </AppText>
      </View>
    </View>
  );
}

export default function OrderTimeline({ order }) {
  const entries = useOrderTimeline(order);
  const now = useNow();
  return (
    <Card role="list" aria-label="Order timeline">
      {entries.map((entry) => (
        <TimelineEntry key={entry.id} entry={entry} now={now} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
