import { useNavigation } from "@react-navigation/native";

import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useOrderActions, useOrderCommand } from "../../hooks/useOrders";
import { formatCount } from "../../utils/format";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

function CancelButton({ order }) {
  const { cancelOrder } = useOrderActions();

  const sampleText = formatCount(order.sampleLines.length, "sample");
  const handleCancel = useConfirmedAction({
    title: "Cancel this order?",
    message: `The label of ${order.number} becomes void, and its ${sampleText} can be ordered again.`,
    confirmTitle: "Cancel order",
    cancelTitle: "Keep order",
    isDestructive: true,
    onConfirm: () => cancelOrder(order.id),
    successMessage: "Order cancelled",
  });

  return <Button title="Cancel order" variant="danger" onPress={handleCancel} />;
}

function UnsentOrderButtons({ order }) {
  const navigation = useNavigation();
  const { isRejected, discardCommand } = useOrderCommand(order);
  const { restoreOrderDraft } = useOrderActions();

  const handleDiscard = useConfirmedAction({
    title: "Discard this order?",
    message: `${order.number} never reached the lab. Your samples are kept; throw away any label you printed.`,
    confirmTitle: "Discard order",
    cancelTitle: "Keep order",
    isDestructive: true,
    async onConfirm() {
      await discardCommand();
      navigation.goBack();
    },
    successMessage: "Order discarded",
  });

  async function handleOrderAgain() {
    await restoreOrderDraft(order);
    await discardCommand();
    navigation.replace("OrderBuilder", { inspectionId: order.inspectionId });
  }

  return (
    <ButtonRow>
      <Button title="Discard order" variant="danger" onPress={handleDiscard} />
      {isRejected && <Button title="Order again" onPress={handleOrderAgain} />}
    </ButtonRow>
  );
}

/** The owner's actions: discard a queued `order`, or cancel a submitted one. */
export default function OrderActions({ order }) {
  if (order.status === "queued") {
    return <UnsentOrderButtons order={order} />;
  }
  return order.status === "submitted" ? <CancelButton order={order} /> : null;
}
