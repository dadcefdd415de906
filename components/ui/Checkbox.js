import IconButton from "./IconButton";

/** `label` is the accessible name. For a whole row that toggles, use CheckboxRow. */
export default function Checkbox({ label, isChecked, onChange, isDisabled }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      icon={isChecked ? "checkbox" : "square-outline"}
      color={isChecked ? "primary" : "inputBorder"}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    />
  );
}
