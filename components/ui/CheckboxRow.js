import Icon from "./Icon";
import ListRow from "./ListRow";

export default function CheckboxRow({ isChecked, onChange, isDisabled, ...rowProps }) {
  const uncheckedIcon = isDisabled ? "ban-outline" : "square-outline";
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      left={
        <Icon
          name={isChecked ? "checkbox" : uncheckedIcon}
          size={24}
          color={isChecked ? "primary" : "inputBorder"}
        />
      }
      right={null}
      onPress={() => onChange(!isChecked)}
    />
  );
}
