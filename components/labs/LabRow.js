import { useNavigation } from "@react-navigation/native";

import { formatCount } from "../../utils/format";
import ListRow from "../ui/ListRow";

export default function LabRow({ lab }) {
  const navigation = useNavigation();
  const analysisCountText = formatCount(lab.analyses.length, "analysis", "analyses");
  return (
    <ListRow
      icon={lab.isArchived ? "archive-outline" : "flask-outline"}
      tone={lab.isArchived ? "neutral" : "info"}
      title={lab.name}
      subtitle={[analysisCountText, lab.accreditations.join(", ")].filter(Boolean).join("\n")}
      onPress={() => navigation.navigate("LabEditor", { labId: lab.id })}
    />
  );
}
