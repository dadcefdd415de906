import { useContext, useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { ErrorViewsContext } from "../../context/ErrorViewsContext";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

function ErrorMessage({ message }) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    // When a submit reveals several errors, only the first is announced.
    if (errorViews.size === 0) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    errorViews.add(view);
    return () => errorViews.delete(view);
  }, [errorViews, message]);

  return (
    <View ref={viewRef} accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <AppText variant="detail" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** An inline error that the screen can scroll to. Renders nothing without a `message`. */
export default function FieldError({ message }) {
  return message ? <ErrorMessage message={message} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
