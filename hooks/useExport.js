import { useEffect, useRef, useState } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { AppError } from "../domain/errors";
import { createMediaLocator } from "../exports/mediaLocator";
import { formatCount } from "../utils/format";

function describeIncompleteFile({ missingFileCount }) {
  return {
    title: `${formatCount(missingFileCount, "file isn't", "files aren't")} on this phone`,
    message:
      "Photos, signatures and lab reports from other devices need a connection. If you continue, they are marked as missing.",
    confirmTitle: "Continue",
  };
}

/** Once `signal` is aborted, the context's `reportProgress` throws a "cancelled" error. */
function createExportContext({ services, account, signal, onProgress }) {
  function reportProgress(label, fraction) {
    if (signal.aborted) {
      throw new AppError("The export was cancelled", { code: "cancelled" });
    }
    onProgress({ label, fraction });
  }

  const findMediaUri = createMediaLocator({
    files: services.files,
    mediaStore: account.mediaStore,
    uid: account.database.uid,
  });
  return { ...services, findMediaUri, reportProgress };
}

/**
 * Runs one export at a time. `createFile(context)` takes an ExportContext and resolves to an
 * ExportedFile. `progress` is `{ label, fraction }` while it runs, and leaving the screen cancels it.
 */
export function useExport() {
  const services = useServices();
  const { printer, sharing } = services;
  const { account } = useSession();
  const { confirmAction } = useFeedback();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to null when the export is cancelled. */
  async function createCancellableFile(createFile) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress({ label: "Getting ready", fraction: 0 });
    try {
      const context = createExportContext({ services, account, signal, onProgress: setProgress });
      const file = await createFile(context);
      return signal.aborted ? null : file;
    } catch (error) {
      if (error.code === "cancelled") {
        return null;
      }
      throw error;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  async function runExport(createFile, deliverFile) {
    if (controllerRef.current) {
      return;
    }
    const file = await createCancellableFile(createFile);
    if (file === null) {
      return;
    }
    if (file.missingFileCount === 0 || (await confirmAction(describeIncompleteFile(file)))) {
      await deliverFile(file);
    }
  }

  return {
    progress,
    runExport,
    printExport: (createFile) => runExport(createFile, ({ uri }) => printer.printPdf(uri)),
    shareExport: (createFile) =>
      runExport(createFile, ({ uri, mimeType, fileName }) =>
        sharing.shareFile(uri, { mimeType, fileName }),
      ),
    cancelExport: () => controllerRef.current?.abort(),
  };
}
