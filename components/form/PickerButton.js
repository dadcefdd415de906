import { Keyboard, StyleSheet } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import InputBox from "../ui/InputBox";
import Touchable from "../ui/Touchable";

/**
 * Looks like an input and opens a picker; wrap it in a FieldFrame. `text` is the chosen value.
 * With `onClear`, a clear button replaces the icon once there is a value.
 */
export default function PickerButton({
  label,
  text,
  placeholder = "Choose",
  icon = "chevron-down",
  hasError,
  onPress,
  onClear,
}) {
  const canClear = Boolean(onClear && text);

  function handlePress() {
    Keyboard.dismiss();
    return onPress();
  }

  return (
    <InputBox hasError={hasError}>
      <Touchable
        aria-label={label}
        aria-valuetext={text || placeholder}
        isDisabled={!onPress}
        onPress={handlePress}
        style={styles.button}
      >
        <AppText color={text ? "text" : "mutedText"} numberOfLines={2} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!canClear && <Icon name={icon} size={20} color="mutedText" style={styles.icon} />}
      </Touchable>
      {canClear && (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          size={20}
          color="mutedText"
          onPress={onClear}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1, marginVertical: SPACING.sm },
  icon: { marginRight: SPACING.md },
});
