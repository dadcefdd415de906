import { printAsync, printToFileAsync } from "expo-print";

import { AppError } from "../../domain/errors";

// iOS rejects with this code when the user closes the print sheet.
const DISMISSED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";
const RENDER_TIMEOUT_MS = 180_000;

function buildTimeoutError() {
  return new AppError(`printToFileAsync did not settle within ${RENDER_TIMEOUT_MS} ms`, {
    code: "deadline-exceeded",
    userMessage: "This phone couldn't make the PDF. Close other apps and try again.",
  });
}

// The library's promise never settles when the system terminates its web view to free memory.
function printToFileWithTimeout(options) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(buildTimeoutError()), RENDER_TIMEOUT_MS);
    printToFileAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Sizes are in points. Only iOS applies `margins`; Android applies the HTML's `@page` rule. */
async function createPdf({ html, width, height, margins }) {
  // Without `textZoom`, Android applies the system font size and a label overflows its page.
  const { uri } = await printToFileWithTimeout({ html, width, height, margins, textZoom: 100 });
  return uri;
}

async function printPdf(uri) {
  try {
    await printAsync({ uri });
  } catch (error) {
    if (error.code !== DISMISSED_ERROR_CODE) {
      throw error;
    }
  }
}

export const printer = { createPdf, printPdf };
