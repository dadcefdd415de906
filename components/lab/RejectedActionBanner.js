import { useNavigation } from "@react-navigation/native";

import { useOutboxItem } from "../../hooks/useOutboxItem";
import { useUnpostedDraft } from "../../hooks/useResultDraftState";
import Banner from "../ui/Banner";

/** Reports a lab action on `order` that the server refused. */
export default function RejectedActionBanner({ order }) {
  const navigation = useNavigation();
  const { item } = useOutboxItem("orders", order.id);
  const { draft } = useUnpostedDraft(order);
  if (!item?.isFailed) {
    return null;
  }
  const message = item.lastError.userMessage;
  if (item.name === "postOrderResults" && draft !== null) {
    return <Banner tone="danger" title="Not posted. Your draft is saved." message={message} />;
  }
  return (
    <Banner
      tone="danger"
      title="Your last change wasn't accepted"
      message={message}
      actionTitle="Open Sync"
      onAction={() => navigation.navigate("SyncDetail")}
    />
  );
}
