import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

/** Holds an inline wheel. It is open while mounted. */
export default function PickerSheet({ title, onClose, onDone = onClose, children }) {
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button title="Done" onPress={onDone} />}
    >
      {children}
    </Sheet>
  );
}
