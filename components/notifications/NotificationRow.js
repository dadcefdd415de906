import { View } from "react-native";

import { describeNotification } from "../../domain/notifications";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import { formatRelativeDateTime } from "../../utils/format";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";

const TILES_BY_STATUS = new Map([
  ["submitted", { icon: "paper-plane-outline", tone: "info" }],
  ["received", { icon: "cube-outline", tone: "info" }],
  ["in_analysis", { icon: "flask-outline", tone: "info" }],
  ["results_posted", { icon: "document-text-outline", tone: "success" }],
  ["cancelled", { icon: "close-circle-outline", tone: "neutral" }],
]);
const PROBLEM_TILE = { icon: "alert-circle-outline", tone: "warning" };

export default function NotificationRow({ notification, now, onPress }) {
  const styles = useStyles();
  const { title, body } = describeNotification(notification);
  const { status, problemSampleCount, note, at, readAt } = notification;
  const hasProblems = status === "received" && problemSampleCount > 0;
  const tile = hasProblems ? PROBLEM_TILE : TILES_BY_STATUS.get(status);

  return (
    <ListRow
      {...tile}
      title={title}
      subtitle={body}
      aria-valuetext={readAt ? undefined : "Unread"}
      right={readAt ? null : <View style={styles.unreadDot} />}
      onPress={() => onPress(notification)}
    >
      {Boolean(note) && (
        <AppText variant="detail" numberOfLines={2} style={styles.line}>
          “{note}”
        </AppText>
      )}
      <AppText variant="caption" color="mutedText" style={styles.line}>
        {formatRelativeDateTime(at, now)}
      </AppText>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { marginTop: SPACING.xs },
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
