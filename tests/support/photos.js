import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { pressButton } from "./interactions";

const OFF_SCREEN = { includeHiddenElements: true };

/**
 * Reports the off-screen image of the next capture as loaded, which no view does in Jest. Resolves
 * to the lines of its watermark once the capture is processed.
 */
export async function finishStamping() {
  const view = await screen.findByTestId("watermarked-photo", OFF_SCREEN);
  const watermarkText = within(view).getByText(/Inspection/, OFF_SCREEN).props.children;
  fireEvent(within(view).getByTestId("watermarked-photo-image", OFF_SCREEN), "load");
  await waitFor(() => expect(view).not.toBeOnTheScreen());
  return watermarkText.split("\n");
}

/** Takes and keeps a photo in the open camera, and resolves to the lines of its watermark. */
export async function takePhoto() {
  await pressButton("Shutter");
  await pressButton("Keep photo");
  return finishStamping();
}
