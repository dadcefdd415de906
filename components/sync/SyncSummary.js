import { ActivityIndicator, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useSession } from "../../context/SessionContext";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { createThemedStyles, SPACING, useTheme } from "../../styles/theme";
import { formatCount, formatNumber, formatRelativeDateTime } from "../../utils/format";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import { describeSyncStatus } from "./describeSyncStatus";

function QueueCounter({ label, count, color }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.count}>
      <AppText variant="title" isTabular color={count > 0 ? color : "mutedText"}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="detail" color="mutedText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

function DownloadProgress({ rowCount, isActive }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.row, styles.divided]}>
      {isActive && <ActivityIndicator aria-label="Downloading" color={colors.primary} />}
      <AppText variant="detail" color="mutedText" isTabular style={styles.text}>
        {isActive
          ? `${formatCount(rowCount, "record")} downloaded, recent work first. You can keep working.`
          : "The first download isn't finished. It will continue where it stopped."}
      </AppText>
    </View>
  );
}

export default function SyncSummary({ changeCount, uploadCount }) {
  const styles = useStyles();
  const { getTime } = useServices();
  const { needsSignIn } = useSession();
  const status = useSyncStatus();
  const { headline, icon, tone } = describeSyncStatus(status, needsSignIn);
  const lastSyncText = status.lastSyncAt
    ? formatRelativeDateTime(status.lastSyncAt, getTime())
    : "Not yet";

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {headline}
          </AppText>
          <AppText variant="detail" color="mutedText">{`Last sync: ${lastSyncText}`}</AppText>
        </View>
      </View>
      {status.isFirstDownload && (
        <DownloadProgress
          rowCount={status.downloadedRowCount}
          isActive={status.isOnline && !needsSignIn}
        />
      )}
      <View style={[styles.row, styles.divided]}>
        <QueueCounter label="To send" count={changeCount} color="text" />
        <QueueCounter label="To upload" count={uploadCount} color="text" />
        <QueueCounter label="Failed" count={status.failedCount} color="danger" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  divided: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  text: { flex: 1 },
  count: { flex: 1, alignItems: "center" },
}));
