import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { getReportName } from "../../exports/report/buildReportHtml";
import { describeOverview } from "../../exports/report/overview";
import { buildSampleEntries, getInterpretations } from "../../exports/sampleEntries";
import { SPACING } from "../../styles/theme";
import { formatDate, formatNumber, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import Chip from "../ui/Chip";

function Statistic({ noun, count }) {
  return (
    <View accessible style={styles.fill}>
      <AppText variant="title" color="onBrand" isTabular>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" color="onBrandMuted">
        {count === 1 ? noun : `${noun}s`}
      </AppText>
    </View>
  );
}

/** What the report will hold, and what it will say that it lacks. */
export default function ReportOverview({ record }) {
  const { inspection, template } = record;
  const entries = useMemo(() => buildSampleEntries(record), [record]);
  const { stageLabel, notices, summary } = describeOverview({ inspection, template, entries });

  return (
    <>
      <Card isBrand>
        <View style={styles.row}>
          <AppText variant="caption" weight="semibold" color="onBrandMuted" style={styles.fill}>
            {getReportName(inspection).toUpperCase()}
          </AppText>
          {stageLabel !== null && <Chip label={stageLabel} tone="warning" />}
        </View>
        <View>
          <AppText variant="title" color="onBrand" numberOfLines={3}>
            {record.siteName}
          </AppText>
          <AppText variant="detail" color="onBrandMuted">
            {joinParts([formatDate(inspection.date), inspection.inspectorName])}
          </AppText>
        </View>
        <View style={styles.row}>
          <Statistic noun="Sample" count={entries.length} />
          <Statistic noun="Result" count={getInterpretations(entries).length} />
          <Statistic noun="Photo" count={record.photos.length} />
        </View>
      </Card>
      {summary !== null && <Banner tone={summary.tone} message={summary.text} />}
      {notices.length > 0 && <Banner title="Noted in the report" message={notices.join("\n")} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
