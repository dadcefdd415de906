import { format } from "date-fns/format";

import { useServices } from "../../context/ServicesContext";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { usePhotoActions } from "../../hooks/usePhotos";
import { formatDateTime } from "../../utils/format";
import IconButton from "../ui/IconButton";

/** The viewer's header buttons. `uri` is null until the photo is on the device. */
export default function PhotoActions({ photo, uri, inspection, isOwner, onBeforeDelete }) {
  const { sharing } = useServices();
  const { deletePhoto } = usePhotoActions();

  function handleShare() {
    const fileName = `${inspection.number} ${format(photo.takenAt, "yyyy-MM-dd HH-mm-ss")}.jpg`;
    return sharing.shareFile(uri, { mimeType: "image/jpeg", fileName });
  }

  const handleDelete = useConfirmedAction({
    title: "Delete this photo?",
    message: `The photo taken ${formatDateTime(photo.takenAt)} will be removed for everyone. This can't be undone.`,
    confirmTitle: "Delete",
    isDestructive: true,
    onConfirm() {
      onBeforeDelete();
      return deletePhoto(photo.id);
    },
    successMessage: "Photo deleted",
  });

  return (
    <>
      {Boolean(uri) && (
        <IconButton
          icon="share-outline"
          label="Share photo"
          color="onMedia"
          onPress={handleShare}
        />
      )}
      {isOwner && (
        <IconButton
          icon="trash-outline"
          label="Delete photo"
          color="onMedia"
          onPress={handleDelete}
        />
      )}
    </>
  );
}
