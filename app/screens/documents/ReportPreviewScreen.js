import PdfScreen from "../../../components/documents/PdfScreen";

export default function ReportPreviewScreen({ route }) {
  const { uri, fileName, subtitle } = route.params;
  return <PdfScreen title="Inspection report" subtitle={subtitle} uri={uri} fileName={fileName} />;
}
