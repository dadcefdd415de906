import { useEffect, useRef, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { ErrorViewsContext } from "../../context/ErrorViewsContext";
import { useGuardedAction } from "../../hooks/useGuardedAction";
import { CONTENT_COLUMN, SPACING } from "../../styles/theme";

// The height of the invalid field and the field before it, each with its label.
const ERROR_SCROLL_MARGIN = 176;

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (left, top) => resolve(top)));
}

/** Scrolls to the topmost FieldError whenever `submitCount` changes, and to the top when it is reset. */
export default function ScreenScrollView({
  submitCount = 0,
  recordId,
  keyboardOffset,
  onRefresh,
  children,
}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [errorViews] = useState(() => new Set());
  const refresh = useGuardedAction(onRefresh);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0 });
  }, [recordId]);

  useEffect(() => {
    if (submitCount === 0) {
      scrollViewRef.current.scrollTo({ y: 0 });
      return;
    }
    if (errorViews.size === 0) {
      return;
    }
    const measurements = [...errorViews].map((view) => measureTop(view, contentRef.current));
    Promise.all(measurements).then((tops) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - ERROR_SCROLL_MARGIN, 0) });
    });
  }, [submitCount, errorViews]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refresh.isRunning} onRefresh={() => refresh.runAction()} />
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg },
});
