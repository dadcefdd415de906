import { useNavigation } from "@react-navigation/native";

import { useFeedback } from "../../context/FeedbackContext";
import { useOrderActions, useOrderCommand } from "../../hooks/useOrders";
import { formatCount } from "../../utils/format";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

function CancelButton({ order }) {
  const { confirmAction, showSuccess } = useFeedback();
  const { cancelOrder } = useOrderActions();

  async function handleCancel() {
    const sampleText = formatCount(order.sampleLines.length, "sample");
    const isConfirmed = await confirmAction({
      title: "Cancel this order?",
      message: `The label of ${order.number} becomes void, and its ${sampleText} can be ordered again.`,
      confirmTitle: "Cancel order",
      cancelTitle: "Keep order",
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelOrder(order.id);
      showSuccess("Order cancelled");
    }
  }

  return <Button title="Cancel order" variant="danger" onPress={handleCancel} />;
}

function UnsentOrderButtons({ order }) {
  const navigation = useNavigation();
  const { confirmAction, showSuccess } = useFeedback();
  const { isRejected, discardCommand } = useOrderCommand(order);
  const { restoreOrderDraft } = useOrderActions();

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      title: "Discard this order?",
      message: `${order.number} never reached the lab. Your samples are kept; throw away any label you printed.`,
      confirmTitle: "Discard order",
      cancelTitle: "Keep order",
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardCommand();
      showSuccess("Order discarded");
      navigation.goBack();
    }
  }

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
