import { StyleSheet, View } from "react-native";

import { useCaptureQueue } from "../../context/CaptureQueueContext";
import { useUpload } from "../../hooks/useUpload";
import { SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

function StatusLine({ icon, color, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" weight="semibold" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function RetryButton({ failureText, onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.retry, { backgroundColor: tones.danger.fill }]}>
      <StatusLine icon="refresh" color="danger" text={`${failureText} –\ntap to retry`} />
    </Touchable>
  );
}

function UploadStatus({ photo }) {
  const { uploadState, retryUpload } = useUpload(photo.remoteKey);
  if (uploadState === "failed") {
    return <RetryButton failureText="Upload failed" onPress={retryUpload} />;
  }
  if (uploadState === "pending") {
    return <StatusLine icon="cloud-upload-outline" color="warning" text="Upload pending" />;
  }
  return <StatusLine icon="cloud-done-outline" color="success" text="Uploaded" />;
}

function CaptureStatus({ capture }) {
  const { retryCapture } = useCaptureQueue();
  if (capture.isFailed) {
    return <RetryButton failureText="Stamp failed" onPress={() => retryCapture(capture)} />;
  }
  return <StatusLine icon="hourglass-outline" color="mutedText" text="Stamping" />;
}

/** The processing state of a capture, or the upload state of a photo that the user owns. */
export default function PhotoStatus({ item }) {
  return item.remoteKey ? <UploadStatus photo={item} /> : <CaptureStatus capture={item} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, padding: SPACING.sm },
  text: { flex: 1 },
  retry: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
