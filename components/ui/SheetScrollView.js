import { useRef } from "react";
import { Platform, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { SPACING } from "../../styles/theme";

/** Keeps the focused input visible while the keyboard shrinks a sheet, as Android does by itself. */
export default function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const hiddenHeight = top + height + SPACING.md - layout.height;
      if (hiddenHeight > 0) {
        scrollViewRef.current.scrollTo({ y: hiddenHeight, animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === "ios" ? revealFocusedInput : undefined}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
