import NotificationRow from "../../../components/notifications/NotificationRow";
import PushPermissionBanner from "../../../components/notifications/PushPermissionBanner";
import CardList from "../../../components/ui/CardList";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import { useNotificationActions, useNotifications } from "../../../hooks/useNotifications";
import { useNow } from "../../../hooks/useNow";
import { useSyncNow } from "../../../hooks/useSyncStatus";
import { formatNumber } from "../../../utils/format";

export default function NotificationsScreen({ navigation }) {
  const now = useNow();
  const syncNow = useSyncNow();
  const { unreadNotifications, readNotifications, isLoading } = useNotifications();
  const { markNotificationsRead } = useNotificationActions();

  function openOrder({ orderId }) {
    navigation.navigate("OrderDetail", { orderId });
  }

  const sections = [
    {
      title: `Unread · ${formatNumber(unreadNotifications.length)}`,
      actionTitle: "Mark all read",
      onAction: () => markNotificationsRead(unreadNotifications),
      rows: unreadNotifications,
    },
    { title: "Read", rows: readNotifications },
  ];

  return (
    <Screen title="Notifications" isScrollable={false}>
      <CardList
        sections={sections}
        isLoading={isLoading}
        onRefresh={syncNow}
        header={<PushPermissionBanner />}
        renderRow={(notification) => (
          <NotificationRow notification={notification} now={now} onPress={openOrder} />
        )}
        empty={
          <NoRecordsState
            icon="notifications-outline"
            title="No updates yet"
            message="You'll see here when a lab receives your samples, starts on them and posts results."
            actionTitle="View orders"
            actionVariant="secondary"
            onAction={() => navigation.navigate("Orders")}
          />
        }
      />
    </Screen>
  );
}
