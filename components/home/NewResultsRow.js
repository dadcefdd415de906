import { useNavigation } from "@react-navigation/native";

import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

/** Shows a notification instead of its order, which may be too old to be among the recent rows. */
export default function NewResultsRow({ notification }) {
  const navigation = useNavigation();
  const { orderId, orderNumber, projectName, labName, revision } = notification;
  return (
    <ListRow
      icon="document-text-outline"
      tone="success"
      title={projectName}
      subtitle={labName}
      chip={revision > 1 && <Chip label="Amended" tone="info" />}
      onPress={() => navigation.navigate("OrderDetail", { orderId })}
    >
      <AppText variant="caption" color="mutedText">
        {orderNumber}
      </AppText>
    </ListRow>
  );
}
