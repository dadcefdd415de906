import PdfScreen from "../../../components/documents/PdfScreen";

export default function ReportPreviewScreen({ route }) {
  const { uri, fileName } = route.params;
  return <PdfScreen title="Inspection report" subtitle={fileName} uri={uri} fileName={fileName} />;
}
