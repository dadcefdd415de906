import { Modal, StyleSheet, View } from "react-native";

import FeedbackHost from "./FeedbackHost";

/**
 * A transparent full-screen modal, open while mounted, in which toasts and confirmations work.
 * It has no native transition, because iOS cannot present anything while one is running.
 */
export default function AppModal({ onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.content}>
        {children}
      </View>
      <FeedbackHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
