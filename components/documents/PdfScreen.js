import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { createThemedStyles } from "../../styles/theme";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import EmptyState from "../ui/EmptyState";
import Screen from "../ui/Screen";

/** Shows the local PDF at `uri`, with Share and Print. */
export default function PdfScreen({ title, subtitle, uri, fileName }) {
  const styles = useStyles();
  const { PdfView, printer, sharing, reportError } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);

  function handleError(error) {
    reportError(error);
    setIsUnreadable(true);
  }

  const footer = (
    <ButtonRow>
      {!isUnreadable && (
        <Button
          title="Print"
          icon="print-outline"
          variant="secondary"
          onPress={() => printer.printPdf(uri)}
        />
      )}
      <Button
        title="Share"
        icon="share-outline"
        onPress={() => sharing.shareFile(uri, { mimeType: "application/pdf", fileName })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerBadge={null}
      isScrollable={isUnreadable}
      footer={footer}
    >
      {isUnreadable ? (
        <EmptyState
          icon="document-outline"
          tone="warning"
          title="This PDF can't be shown"
          message="It may be damaged or need a password. Share it to open it in another app."
        />
      ) : (
        <PdfView uri={uri} onError={handleError} style={styles.pdf} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.background },
}));
