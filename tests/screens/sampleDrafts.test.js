import { screen, waitFor } from "@testing-library/react-native";

import { buildAirSample } from "../support/factories/samples";
import { pressButton, pressText, typeText } from "../support/interactions";
import { writeRows } from "../support/organization";
import { getCurrentRoute, navigateBack, restartApp } from "../support/renderApp";
import { openNewSample, openSamplesTab, waitForServerSamples } from "../support/sampleScreens";
import { findStorageKeys } from "../support/sync/offlineStore";

async function openUnreadableDraft(route = "SampleEditor") {
  const { inspectionId, device } = await openNewSample();
  await typeText("Location", "Main entr");
  const [draftKey] = findStorageKeys(device.storage, "drafts/samples:");
  device.storage.failReadsOf(draftKey);
  await restartApp({ route, params: { inspectionId } });
  await screen.findByText(/entries can't be read$/);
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

test("the order builder names sample entries before discarding them", async () => {
  await openUnreadableDraft("OrderBuilder");

  await pressButton("Discard them");

  expect(screen.getByText("Discard the unsaved sample entries?")).toBeOnTheScreen();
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

async function openChangeOfOrderedSample(label, text, orderedFields) {
  const { sampleRows } = await openSamplesTab({ samples: [buildAirSample()] });
  await pressText("Room 104");
  await typeText(label, text);
  await navigateBack();
  await writeRows("samples", [{ ...sampleRows[0], ...orderedFields, orderId: "order-1" }]);
  await waitFor(() => expect(screen.queryByText("Ready to order")).not.toBeOnTheScreen());
  await pressButton("Continue");
  await screen.findByText("View order");
}

test.each([
  ["Notes", "Door open"],
  ["Flow rate", "14..5"],
])("%s of %j stays readable after another device orders the sample", async (label, text) => {
  await openChangeOfOrderedSample(label, text);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a change that the ordered sample also has is not reported as missing", async () => {
  await openChangeOfOrderedSample("Notes", "Door open", { notes: "Door open" });

  expect(screen.getByText("The order already has your unsaved changes.")).toBeOnTheScreen();
});

test("a change to an ordered sample can be discarded", async () => {
  await openChangeOfOrderedSample("Notes", "Door open");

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
