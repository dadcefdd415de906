import { View } from "react-native";

import { describeNotification, describeProblemSamples } from "../../domain/notifications";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { createThemedStyles, RADIUS } from "../../styles/theme";
import { formatRelativeDateTime, joinParts } from "../../utils/format";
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
  const isNarrowLayout = useIsNarrowLayout();
  const { status, projectName, orderNumber, note, at, readAt } = notification;
  const problemText = describeProblemSamples(notification);
  const tile = problemText ? PROBLEM_TILE : TILES_BY_STATUS.get(status);
  // No-break spaces make the time wrap as a whole.
  const timeText = formatRelativeDateTime(at, now).replace(/ /g, "\u00A0");
  const { title } = describeNotification(notification);
  const caption = isNarrowLayout
    ? `${orderNumber}\n${timeText}`
    : joinParts([orderNumber, timeText]);
  const label = joinParts([!readAt && "Unread", title, projectName, problemText, note, caption]);

  return (
    <ListRow
      {...tile}
      title={title}
      aria-label={label}
      right={readAt ? null : <View style={styles.unreadDot} />}
      onPress={() => onPress(notification)}
    >
      <AppText variant="detail" weight="medium" numberOfLines={2}>
        {projectName}
      </AppText>
      {problemText && (
        <AppText variant="detail" color="warning">
          {problemText}
        </AppText>
      )}
      {Boolean(note) && (
        <AppText variant="detail" color="mutedText" numberOfLines={2}>
          “{note}”
        </AppText>
      )}
      <AppText variant="caption" color="mutedText" style={styles.caption}>
        {caption}
      </AppText>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: { marginTop: 2 },
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
