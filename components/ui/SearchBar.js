import { StyleSheet } from "react-native";

import { MAX_SHORT_TEXT_LENGTH } from "../../domain/limits";
import { SPACING } from "../../styles/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

export default function SearchBar({ value, onChange, placeholder, label = "Search" }) {
  return (
    <TextBox
      aria-label={label}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="search" size={20} color="mutedText" style={styles.icon} />}
      right={
        value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="mutedText"
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md },
});
