import { screen, waitFor } from "@testing-library/react-native";

import { buildAirSample } from "../support/factories/samples";
import { pressButton, pressText, typeText } from "../support/interactions";
import { writeRows } from "../support/organization";
import { getCurrentRoute, navigateBack, restartApp } from "../support/renderApp";
import { openNewSample, openSamplesTab, waitForServerSamples } from "../support/sampleScreens";
import { findStorageKeys } from "../support/sync/offlineStore";

async function openUnreadableDraft() {
  const { inspectionId, device } = await openNewSample();
  await typeText("Location", "Main entr");
  const [draftKey] = findStorageKeys(device.storage, "drafts/samples:");
  device.storage.failReadsOf(draftKey);
  await restartApp({ route: "SampleEditor", params: { inspectionId } });
  await screen.findByText("Unsaved entries can't be read");
  return device;
}

test("a half-filled sample is restored after termination", async () => {
  const { tabRoute } = await openNewSample();
  await typeText("Location", "Main entr");
  await typeText("Flow rate", "15.");

  await restartApp(tabRoute);
  await pressButton("Continue");

  expect(await screen.findByLabelText("Location")).toHaveDisplayValue("Main entr");
  expect(screen.getByLabelText("Flow rate")).toHaveDisplayValue("15.");
});

test("a draft whose read failed is restored by Retry", async () => {
  const device = await openUnreadableDraft();
  device.storage.clearFaults();

  await pressButton("Retry");

  expect(await screen.findByLabelText("Location")).toHaveDisplayValue("Main entr");
});

test("discarding a draft that cannot be read opens an empty editor", async () => {
  await openUnreadableDraft();

  await pressButton("Discard them");
  await pressButton("Discard");

  expect(await screen.findByLabelText("Location")).toHaveDisplayValue("");
});

test("a sample keeps the ID of its photos after termination in the camera", async () => {
  const { inspectionId } = await openNewSample({ specialty: "asbestos" });
  await pressButton("Take a photo");
  const { sampleId } = getCurrentRoute().params;

  await restartApp({ route: "SampleEditor", params: { inspectionId } });
  await typeText("Location", "Attic");
  await pressButton("Save");

  await waitForServerSamples(inspectionId, [{ id: sampleId }]);
});

test("discarding a change that Back preserved restores the stored value", async () => {
  await openSamplesTab({ samples: [buildAirSample({ locationDesc: "Library" })] });
  await pressText("Library");
  await typeText("Location", "Gym");
  await navigateBack();
  await pressButton("Continue");
  await screen.findByDisplayValue("Gym");

  await pressButton("Discard");
  await pressButton("Discard entries");

  expect(await screen.findByDisplayValue("Library")).toBeOnTheScreen();
});

async function openChangeOfOrderedSample() {
  const { sampleRows } = await openSamplesTab({ samples: [buildAirSample()] });
  await pressText("Room 104");
  await typeText("Notes", "Door open");
  await navigateBack();
  await writeRows("samples", [{ ...sampleRows[0], orderId: "order-1" }]);
  await waitFor(() => expect(screen.queryByText("Ready to order")).not.toBeOnTheScreen());
  await pressButton("Continue");
  await screen.findByText("Not in the order");
}

test("a change stays readable after another device orders the sample", async () => {
  await openChangeOfOrderedSample();

  expect(screen.getByText("Door open")).toBeOnTheScreen();
});

test("a change to an ordered sample can be discarded", async () => {
  await openChangeOfOrderedSample();

  await pressButton("Discard");
  await pressButton("Discard changes");

  await waitFor(() => expect(screen.queryByText("Door open")).not.toBeOnTheScreen());
});

test("a save that failed on a full disk succeeds when repeated", async () => {
  const { inspectionId, device } = await openNewSample({ specialty: "asbestos" });
  await typeText("Location", "Attic");
  device.storage.setDiskFull(true);
  await pressButton("Save & next");
  await screen.findByText(/storage|space/i);
  device.storage.setDiskFull(false);

  await pressButton("Save");

  await waitForServerSamples(inspectionId, [{ locationDesc: "Attic" }]);
});
