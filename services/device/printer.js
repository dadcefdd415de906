import { printAsync, printToFileAsync } from "expo-print";

// iOS rejects with this code when the user closes the print sheet.
const DISMISSED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

/** Sizes are in points. Only iOS applies `margins`; Android applies the HTML's `@page` rule. */
async function createPdf({ html, width, height, margins }) {
  // Without `textZoom`, Android applies the system font size and a label overflows its page.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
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
