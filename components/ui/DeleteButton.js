import upperFirst from "lodash/upperFirst";

import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import Button from "./Button";

/** Confirms with `question` and `message`, then calls `onDelete`. `noun` is singular: "site". */
export default function DeleteButton({
  noun,
  question = `Delete this ${noun}?`,
  message,
  onDelete,
}) {
  const handlePress = useConfirmedAction({
    title: question,
    message,
    confirmTitle: "Delete",
    isDestructive: true,
    onConfirm: onDelete,
    successMessage: `${upperFirst(noun)} deleted`,
  });

  return (
    <Button title={`Delete ${noun}`} variant="danger" icon="trash-outline" onPress={handlePress} />
  );
}
