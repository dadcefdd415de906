import { File } from "expo-file-system";
import debounce from "lodash/debounce";

const STALL_TIMEOUT_MS = 60_000;
// A failed download has its HTTP status only in the message. Android puts a colon before it.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

/** Aborts a transfer that makes no progress for STALL_TIMEOUT_MS. A slow one may take any time. */
async function runTransfer(startTransfer) {
  const controller = new AbortController();
  const resetStallTimer = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
  resetStallTimer();
  try {
    return await startTransfer({ signal: controller.signal, onProgress: resetStallTimer });
  } finally {
    resetStallTimer.cancel();
  }
}

export async function uploadFile(uri, { url, headers }) {
  // An iOS background session waits for a connection instead of failing.
  const uploadOptions = { httpMethod: "PUT", sessionType: "foreground", headers };
  const { status, body } = await runTransfer((options) =>
    new File(uri).upload(url, { ...uploadOptions, ...options }),
  );
  return { status, body };
}

/** Downloads into `file` and returns the HTTP status. The file is complete only when that is 200. */
export async function downloadToFile({ url, headers }, file) {
  try {
    await runTransfer((options) => File.downloadFileAsync(url, file, { headers, ...options }));
    return 200;
  } catch (error) {
    const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(error.message);
    if (!statusMatch) {
      throw error;
    }
    return Number(statusMatch[1]);
  }
}
