import { Picker } from "@react-native-picker/picker";
import { memo, useState } from "react";
import { Platform, View } from "react-native";

import { createThemedStyles, FONTS } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";
import PickerSheet from "./PickerSheet";

// Items are identified by index, because the native picker converts values to strings.
function OptionPicker({ label, text, options, value, onChange, placeholder, style }) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  // TalkBack reads the label instead of the selected item.
  const accessibleName = Platform.OS === "android" ? joinParts([label, text]) : label;
  return (
    <Picker
      accessibilityLabel={accessibleName}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => onChange(options[Number(index)]?.value ?? null)}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {placeholder && <Picker.Item label={placeholder} value="-1" />}
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}

/**
 * A native picker for a short list of `options`, each `{ value, label }`. Choosing the placeholder
 * reports null; with `isClearable={false}` it is offered only until a value is chosen.
 */
function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  isClearable = true,
  ...frameProps
}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  const buttonProps = { label, text, placeholder, hasError: Boolean(frameProps.error) };
  const pickerProps = {
    label,
    text,
    options,
    value,
    onChange,
    placeholder: isClearable || !text ? placeholder : null,
  };

  // iOS has only an inline wheel. Android opens its own dialog from a view laid over the button.
  if (Platform.OS === "ios") {
    return (
      <FieldFrame label={label} {...frameProps}>
        <PickerButton {...buttonProps} onPress={() => setIsOpen(true)} />
        {isOpen && (
          <PickerSheet title={label} onClose={() => setIsOpen(false)}>
            <OptionPicker {...pickerProps} />
          </PickerSheet>
        )}
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label={label} {...frameProps}>
      <View>
        <View aria-hidden>
          <PickerButton {...buttonProps} />
        </View>
        <OptionPicker {...pickerProps} style={styles.overlay} />
      </View>
    </FieldFrame>
  );
}

export default memo(SelectField);

const useStyles = createThemedStyles(({ colors }) => ({
  wheelItem: { color: colors.text, fontFamily: FONTS.regular, fontSize: 18 },
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: "absolute", width: "100%", height: "100%", opacity: 0.001 },
}));
