import unionBy from "lodash/unionBy";
import { useEffect, useMemo, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { createCaptureStore } from "../database/photoCaptures";
import { savePhoto } from "../database/photos";
import { useDatabase } from "./useDatabase";

/** The account's captures, including those left by an earlier run, and stable actions on them. */
export function useStoredCaptures() {
  const database = useDatabase();
  const { files, reportError } = useServices();
  const [captures, setCaptures] = useState([]);
  const store = useMemo(
    () => createCaptureStore({ uid: database.uid, files, reportError }),
    [database, files, reportError],
  );

  useEffect(() => {
    function mergeCaptures(storedCaptures) {
      setCaptures((current) => unionBy(storedCaptures, current, "id"));
    }
    store.loadCaptures().then(mergeCaptures, reportError);
  }, [store, reportError]);

  const actions = useMemo(() => {
    async function addCapture(capture, pictureUri) {
      const storedCapture = await store.saveCapture(capture, pictureUri);
      setCaptures((current) => [...current, storedCapture]);
    }

    async function discardCapture(captureId) {
      await store.removeCapture(captureId);
      setCaptures((current) => current.filter((capture) => capture.id !== captureId));
    }

    async function completeCapture(capture, image) {
      await savePhoto(database, files, { capture, image });
      await discardCapture(capture.id);
    }

    // The capture moves to the end, so that a retry does not displace the one being processed.
    function requeueCapture(capture) {
      setCaptures((current) => [...current.filter(({ id }) => id !== capture.id), capture]);
    }

    return {
      addCapture,
      discardCapture,
      completeCapture,
      failCapture: (capture) => requeueCapture({ ...capture, isFailed: true }),
      retryCapture: (capture) => requeueCapture({ ...capture, isFailed: false }),
    };
  }, [database, files, store]);

  return { captures, actions };
}
