import { useNavigation } from "@react-navigation/native";

import { formatCount, joinParts } from "../../utils/format";
import ListRow from "../ui/ListRow";

export default function LabRow({ lab }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={lab.isArchived ? "archive-outline" : "flask-outline"}
      tone={lab.isArchived ? "neutral" : "info"}
      title={lab.name}
      subtitle={joinParts([
        formatCount(lab.analyses.length, "analysis", "analyses"),
        ...lab.accreditations,
      ])}
      onPress={() => navigation.navigate("LabEditor", { labId: lab.id })}
    />
  );
}
