import ExportProgress from "../../../components/documents/ExportProgress";
import ReportOverview from "../../../components/documents/ReportOverview";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { getUserMessage } from "../../../domain/errors";
import { createReportPdf, createSamplesCsv } from "../../../exports/documentFiles";
import { createInspectionZip } from "../../../exports/inspectionZip";
import { useExport } from "../../../hooks/useExport";
import { useInspectionRecord, useInspectionRecordLoader } from "../../../hooks/useInspectionRecord";

export default function ReportScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const { record, error, reloadRecord } = useInspectionRecord(inspectionId);
  // Each export loads the record again, so that it includes a result that arrived a moment ago.
  const loadRecord = useInspectionRecordLoader(inspectionId);
  const { progress, runExport, shareExport, cancelExport } = useExport();

  if (error && error.code !== "not-found") {
    return (
      <Screen title="Report">
        <Banner
          tone="danger"
          message={getUserMessage(error)}
          actionTitle="Retry"
          onAction={reloadRecord}
        />
      </Screen>
    );
  }
  if (!record) {
    return <RecordFallbackScreen noun="inspection" isLoading={!error} />;
  }

  function handleCreateReport() {
    return runExport(
      async (context) => createReportPdf(context, await loadRecord()),
      ({ uri, fileName }) =>
        navigation.navigate("ReportPreview", { uri, fileName, subtitle: record.inspection.number }),
    );
  }

  function shareRecord(createFile) {
    return shareExport(async (context) => createFile(context, await loadRecord()));
  }

  const footer = progress ? (
    <ExportProgress progress={progress} onCancel={cancelExport} />
  ) : (
    <Button title="Create report" icon="document-text-outline" onPress={handleCreateReport} />
  );

  return (
    <Screen title="Report" subtitle={record.inspection.number} footer={footer}>
      <ReportOverview record={record} />
      <SectionHeader title="Export" />
      <ListCard>
        <ListRow
          icon="grid-outline"
          title="Samples and results"
          subtitle="CSV, for a spreadsheet"
          isDisabled={progress !== null}
          onPress={() => shareRecord(createSamplesCsv)}
        />
        <ListRow
          icon="archive-outline"
          title="Whole inspection"
          subtitle="ZIP of the report, CSV, photos, chains of custody and lab reports"
          isDisabled={progress !== null}
          onPress={() => shareRecord(createInspectionZip)}
        />
      </ListCard>
    </Screen>
  );
}
