import IconButton from "../ui/IconButton";

export default function TorchButton({ isOn, onChange, ...buttonProps }) {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? "flash" : "flash-outline"}
      label="Flashlight"
      onPress={() => onChange(!isOn)}
      {...buttonProps}
    />
  );
}
