import { useOrderCommand } from "../../hooks/useOrders";
import { useIsOnline } from "../../hooks/useSyncStatus";
import Banner from "../ui/Banner";

/** A banner for the status of `order` before receipt, or for the server's rejection of a command. */
export default function OrderNotice({ order }) {
  const isOnline = useIsOnline();
  const { failure, isPending, isRejected, discardCommand } = useOrderCommand(order);

  if (isRejected) {
    return (
      <Banner
        tone="danger"
        title="This order was rejected. Its label is void."
        message={failure.userMessage}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone="danger"
        title="This order wasn't cancelled"
        message={failure.userMessage}
        actionTitle="Dismiss"
        onAction={discardCommand}
      />
    );
  }
  if (order.status === "queued") {
    const timing = isOnline
      ? "is on its way to the lab"
      : "will reach the lab when you're back online";
    return (
      <Banner icon="time-outline" message={`Queued. It ${timing}. The number stays the same.`} />
    );
  }
  if (order.status === "submitted") {
    return <Banner tone="info" message="The lab has this order and is waiting for the samples." />;
  }
  if (order.status === "cancelled" && isPending) {
    return (
      <Banner
        icon="time-outline"
        message="The lab hasn't been told yet. The cancellation counts once this phone syncs, unless the samples arrive first."
      />
    );
  }
  if (order.status === "cancelled") {
    return (
      <Banner
        tone="neutral"
        message="This order was cancelled. Its label is void, and its samples can be ordered again."
      />
    );
  }
  return null;
}
