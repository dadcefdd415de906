import { startTransition, useOptimistic } from "react";
import { StyleSheet } from "react-native";

import { MAX_SHORT_TEXT_LENGTH } from "../../domain/limits";
import { SPACING } from "../../styles/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

/** Shows each keystroke at once, and calls `onChange` in a render that the next one can interrupt. */
export default function SearchBar({ value, onChange, placeholder, label = "Search" }) {
  const [text, showText] = useOptimistic(value);

  function handleChange(nextText) {
    startTransition(() => {
      showText(nextText);
      onChange(nextText);
    });
  }

  return (
    <TextBox
      aria-label={label}
      value={text}
      onChangeText={handleChange}
      placeholder={placeholder}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="search" size={20} color="mutedText" style={styles.icon} />}
      right={
        text !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="mutedText"
            onPress={() => handleChange("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md },
});
