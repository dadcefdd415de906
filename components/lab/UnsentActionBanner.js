import { useNavigation } from "@react-navigation/native";

import { useOutboxItem } from "../../hooks/useOutboxItem";
import { useUnpostedDraft } from "../../hooks/useResultDraftState";
import { useIsOnline } from "../../hooks/useSyncStatus";
import Banner from "../ui/Banner";

/** Reports a lab action on `order` that is queued offline or that the server rejected. */
export default function UnsentActionBanner({ order }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { item } = useOutboxItem("orders", order.id);
  const { draft } = useUnpostedDraft(order);
  if (item === null || (isOnline && !item.isFailed)) {
    return null;
  }
  if (!item.isFailed) {
    return (
      <Banner
        icon="time-outline"
        message="Saved on this phone. The inspector will see it when you're back online."
      />
    );
  }
  const message = item.lastError.userMessage;
  if (item.name === "postOrderResults" && draft !== null) {
    return <Banner tone="danger" title="Not posted. Your draft is saved." message={message} />;
  }
  return (
    <Banner
      tone="danger"
      title="Change not accepted"
      message={message}
      actionTitle="Open Sync"
      onAction={() => navigation.navigate("SyncDetail")}
    />
  );
}
