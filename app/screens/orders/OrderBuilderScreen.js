import OrderForm from "../../../components/orders/OrderForm";
import EmptyState from "../../../components/ui/EmptyState";
import LoadingState from "../../../components/ui/LoadingState";
import MissingRecordState from "../../../components/ui/MissingRecordState";
import Screen from "../../../components/ui/Screen";
import UnreadableDraftScreen from "../../../components/ui/UnreadableDraftScreen";
import { useServices } from "../../../context/ServicesContext";
import { describeBlockedSamples } from "../../../domain/orders/orderDraft";
import { SPECIALTY_LABELS } from "../../../domain/specialties";
import { useGuardedAction } from "../../../hooks/useGuardedAction";
import { useIsAdmin } from "../../../hooks/useIsAdmin";
import { useOrderDraft } from "../../../hooks/useOrderDraft";

/** The empty state for each condition that prevents an order. */
function UnavailableState({ orderDraft, navigation }) {
  const isAdmin = useIsAdmin();
  const { inspection, isOwner, items, sampleGroups } = orderDraft;
  const backAction = {
    actionTitle: "Go back",
    actionVariant: "secondary",
    onAction: navigation.goBack,
  };

  if (!inspection) {
    return <MissingRecordState noun="inspection" />;
  }
  if (!isOwner) {
    const message = `Only ${inspection.inspectorName} can order this inspection's samples.`;
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="Read-only"
        message={message}
        {...backAction}
      />
    );
  }
  if (items.length === 0) {
    const message =
      describeBlockedSamples(sampleGroups).join(" ") ||
      "Add a sample on the Samples tab, then come back to order it.";
    return (
      <EmptyState
        icon="flask-outline"
        title="No samples to order"
        message={message}
        {...backAction}
      />
    );
  }
  const addLabAction = {
    actionTitle: "Add a lab",
    onAction: () => navigation.navigate("LabEditor", {}),
  };
  const labText = `a lab with an analysis for the ${SPECIALTY_LABELS[inspection.specialty]} specialty`;
  return (
    <EmptyState
      icon="flask-outline"
      title="No lab to send to yet"
      message={`${isAdmin ? "Add" : "Ask your admin to add"} ${labText}. Your samples are saved.`}
      {...(isAdmin ? addLabAction : backAction)}
    />
  );
}

export default function OrderBuilderScreen({ navigation, route }) {
  const { haptics } = useServices();
  const orderDraft = useOrderDraft(route.params.inspectionId);
  const { isLoading, isOwner, items, availableLabs } = orderDraft;
  const submission = useGuardedAction(async () => {
    const orderId = await orderDraft.submitDraft();
    haptics.notifySuccess();
    navigation.replace("Label", { orderId });
  });

  if (orderDraft.unreadableKey) {
    return (
      <UnreadableDraftScreen
        title="New order"
        draftKey={orderDraft.unreadableKey}
        pluralNoun={orderDraft.isSampleDraftUnreadable ? "sample entries" : "order entries"}
      />
    );
  }
  if (!isLoading && isOwner && items.length > 0 && availableLabs.length > 0) {
    return <OrderForm orderDraft={orderDraft} onSubmit={submission.runAction} />;
  }
  return (
    <Screen isEditor title="New order" subtitle={orderDraft.siteName}>
      {isLoading || submission.isRunning ? (
        <LoadingState />
      ) : (
        <UnavailableState orderDraft={orderDraft} navigation={navigation} />
      )}
    </Screen>
  );
}
