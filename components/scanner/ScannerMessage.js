import { ScrollView, StyleSheet } from "react-native";

import { CONTENT_COLUMN, SPACING } from "../../styles/theme";
import MediaScreen from "../photos/MediaScreen";
import Card from "../ui/Card";

/** The scanner's frame with `children` on a card, in place of the camera. */
export default function ScannerMessage({ title, onClose, children }) {
  return (
    <MediaScreen title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>{children}</Card>
      </ScrollView>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
});
