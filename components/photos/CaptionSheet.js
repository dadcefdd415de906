import { useFeedback } from "../../context/FeedbackContext";
import { validateCaption } from "../../domain/photos";
import { useForm } from "../../hooks/useForm";
import { useGuardedAction } from "../../hooks/useGuardedAction";
import { usePhotoActions } from "../../hooks/usePhotos";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

/** Open while mounted. Closing it saves the text too, so Back loses nothing. */
export default function CaptionSheet({ photo, onClose }) {
  const { showSuccess } = useFeedback();
  const { saveCaption } = usePhotoActions();
  const form = useForm({
    initialValues: { caption: photo.caption ?? "" },
    validate: validateCaption,
    async onSubmit({ caption }) {
      await saveCaption(photo.id, caption);
      showSuccess("Caption saved");
      onClose();
    },
  });
  const { runAction: saveAndClose } = useGuardedAction(() =>
    form.isDirty ? form.submit() : onClose(),
  );

  return (
    <Sheet
      isVisible
      title="Photo caption"
      onClose={saveAndClose}
      footer={<Button title="Save" onPress={saveAndClose} />}
    >
      <TextField
        label="Caption"
        hint="Printed under the photo in the report."
        placeholder="What it shows, and where"
        multiline
        autoFocus
        {...form.getField("caption")}
      />
    </Sheet>
  );
}
