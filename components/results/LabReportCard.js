import { useNavigation } from "@react-navigation/native";

import { formatByteCount, formatDateTime, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

export default function LabReportCard({ report, orderNumber, isSuperseded }) {
  const navigation = useNavigation();
  const mediaKey = report.resultFileKey;
  const title = isSuperseded ? "Superseded lab report" : "Lab report";
  const openReport = () =>
    navigation.navigate("PdfViewer", { mediaKey, title, subtitle: orderNumber });
  return (
    <ListCard>
      <ListRow
        icon="document-text-outline"
        tone={mediaKey && !isSuperseded ? "info" : "neutral"}
        title={title}
        subtitle={
          mediaKey ? joinParts(["PDF", formatByteCount(report.byteCount)]) : "No PDF attached"
        }
        onPress={mediaKey && openReport}
      >
        <AppText variant="caption" color="mutedText">
          {joinParts([report.postedByName, formatDateTime(report.postedAt)])}
        </AppText>
      </ListRow>
    </ListCard>
  );
}
