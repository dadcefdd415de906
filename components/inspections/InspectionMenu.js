import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useFeedback } from "../../context/FeedbackContext";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import {
  useInspection,
  useInspectionActions,
  useInspectionCounts,
} from "../../hooks/useInspections";
import { formatCount, formatDate, joinParts } from "../../utils/format";
import ActionSheet from "../ui/ActionSheet";
import IconButton from "../ui/IconButton";

/** "its answers", "its answers and 1 photo" or "its answers, 3 samples and 1 photo" */
function describeContents({ sampleCount, photoCount }) {
  const parts = [
    "its answers",
    sampleCount > 0 && formatCount(sampleCount, "sample"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ].filter(Boolean);
  const lastPart = parts.pop();
  return parts.length > 0 ? `${parts.join(", ")} and ${lastPart}` : lastPart;
}

/** Returns the ActionSheet actions that only the owner of `inspection` has. */
function useOwnerActions(inspection, siteName) {
  const inspectionId = inspection.id;
  const navigation = useNavigation();
  const { sampleCount, photoCount } = useInspectionCounts(inspectionId);
  const { reopenInspection, assertInspectionDeletable, deleteInspection } = useInspectionActions();
  const { showSuccess } = useFeedback();

  async function handleReopen() {
    await reopenInspection(inspectionId);
    showSuccess("Inspection reopened");
  }

  const contents = describeContents({ sampleCount, photoCount });
  const confirmAndDelete = useConfirmedAction({
    title: "Delete this inspection?",
    message: `${inspection.number} at ${siteName} will be removed for everyone, with ${contents}. This can't be undone.`,
    confirmTitle: "Delete",
    isDestructive: true,
    async onConfirm() {
      await deleteInspection(inspectionId);
      navigation.goBack();
    },
    successMessage: "Inspection deleted",
  });

  function handleDelete() {
    assertInspectionDeletable(inspection);
    return confirmAndDelete();
  }

  const draftActions = [
    {
      title: "Date and licenses",
      subtitle: joinParts([
        formatDate(inspection.date),
        inspection.licenses.length > 0 && formatCount(inspection.licenses.length, "license"),
      ]),
      icon: "ribbon-outline",
      onPress: () => navigation.navigate("InspectionSetup", { inspectionId }),
    },
    {
      title: "Delete inspection",
      icon: "trash-outline",
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  const completedActions = [
    {
      title: "Reopen inspection",
      subtitle: "To change or delete it",
      icon: "lock-open-outline",
      onPress: handleReopen,
    },
  ];
  return inspection.status === "draft" ? draftActions : completedActions;
}

export default function InspectionMenu({ inspection }) {
  const inspectionId = inspection.id;
  const navigation = useNavigation();
  const { site, siteName, isOwner } = useInspection(inspectionId);
  const ownerActions = useOwnerActions(inspection, siteName);
  const [isOpen, setIsOpen] = useState(false);

  const readerActions = [
    {
      title: "Report and export",
      subtitle: "PDF for your client, CSV and ZIP",
      icon: "reader-outline",
      onPress: () => navigation.navigate("Report", { inspectionId }),
    },
    site && {
      title: "Site details",
      subtitle: "Notes, directions and history",
      icon: "business-outline",
      onPress: () => navigation.navigate("SiteDetail", { siteId: site.id }),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="More actions"
        size={20}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={`Inspection ${inspection.number}`}
        actions={isOwner ? [...readerActions, ...ownerActions] : readerActions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
