import { Pressable, StyleSheet } from "react-native";

import { useGuardedAction } from "../../hooks/useGuardedAction";

/**
 * The base of every pressable control. `onPress` takes no arguments and may be asynchronous:
 * presses are ignored until it settles, and a rejection is shown as a toast.
 */
export default function Touchable({ onPress, isDisabled = false, style, ...pressableProps }) {
  const { runAction } = useGuardedAction(onPress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
