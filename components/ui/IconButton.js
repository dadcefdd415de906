import { StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `label` is the accessible name. */
export default function IconButton({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
