import { Modal } from "react-native";

import FeedbackHost from "./FeedbackHost";

/**
 * A transparent full-screen modal, open while mounted, in which toasts and confirmations work.
 * It has no native transition, because iOS cannot present anything while one is running.
 */
export default function AppModal({ onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
      <FeedbackHost />
    </Modal>
  );
}
