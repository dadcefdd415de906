import sortBy from "lodash/sortBy";
import { StyleSheet, View } from "react-native";

import { formatAreaQuantity } from "../../domain/homogeneousAreas";
import { useAreaRollups } from "../../hooks/useResults";
import { SPACING } from "../../styles/theme";
import { formatCount, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";

function AreaRollupRow({ rollup: { area, sampleCount, label, tone, note } }) {
  const samplingText = sampleCount > 0 ? formatCount(sampleCount, "sample") : "Not sampled";
  return (
    <ListRow
      title={joinParts([area.code, area.description])}
      subtitle={joinParts([formatAreaQuantity(area), samplingText])}
    >
      <View style={styles.status}>
        <Chip label={label} tone={tone} />
        {Boolean(note) && (
          <AppText variant="caption" color="mutedText">
            {note}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

function isPlainNegative({ status, hasTrace }) {
  return status === "negative" && !hasTrace;
}

/** Negative areas come last, so that a long list cannot hide an assumed or undetermined one. */
export default function AreaRollupSection({ order }) {
  const rollups = useAreaRollups(order);
  if (rollups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Homogeneous areas" />
      <PagedList
        rows={sortBy(rollups, isPlainNegative)}
        renderRow={(rollup) => <AreaRollupRow key={rollup.area.id} rollup={rollup} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "flex-start", gap: SPACING.xs, marginTop: SPACING.xs },
});
