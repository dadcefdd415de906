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

function Statistic({ label, count }) {
  return (
    <View accessible style={styles.fill}>
      <AppText variant="title" color="onBrand" isTabular>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" color="onBrandMuted">
        {label}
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
          <Statistic label="Samples" count={entries.length} />
          <Statistic label="Results" count={getInterpretations(entries).length} />
          <Statistic label="Photos" count={record.photos.length} />
        </View>
      </Card>
      {summary !== null && <Banner tone={summary.tone} message={summary.text} />}
      {notices.length > 0 && <Banner title="The report will say" message={notices.join("\n")} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
