import { useState } from "react";

import { createCustodyPdf } from "../../exports/documentFiles";
import { useExport } from "../../hooks/useExport";
import ActionSheet from "../ui/ActionSheet";
import ListRow from "../ui/ListRow";

export default function CustodyRow({ order }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { progress, printExport, shareExport } = useExport();
  const hint = order.receivedAt ? "With the lab's receipt" : "Print it and put it in the box";
  const createFile = (context) => createCustodyPdf(context, order);

  return (
    <>
      <ListRow
        icon="document-text-outline"
        title="Chain of custody"
        subtitle={progress ? "Creating the PDF…" : hint}
        isDisabled={progress !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title="Chain of custody"
        actions={[
          { title: "Print a copy", icon: "print-outline", onPress: () => printExport(createFile) },
          { title: "Share as PDF", icon: "share-outline", onPress: () => shareExport(createFile) },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
