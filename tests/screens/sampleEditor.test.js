import { screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import * as FieldFrameModule from "../../components/form/FieldFrame";
import { buildAirSample, buildBulkSample, buildRunningSample } from "../support/factories/samples";
import {
  pickDate,
  pressButton,
  pressOption,
  pressText,
  scanBarcode,
  selectOption,
  typeText,
} from "../support/interactions";
import { writeRows } from "../support/organization";
import { openNewSample, openSamplesTab, waitForServerSamples } from "../support/sampleScreens";

const STOP_FIELDS = { stopAt: "2027-01-08T10:10:00.000Z", volumeL: 150 };

const renderFieldFrame = jest.spyOn(FieldFrameModule, "default");

async function stopPumpElsewhere(sample) {
  await writeRows("samples", [{ ...sample, ...STOP_FIELDS, updatedAt: sample.updatedAt + 1 }]);
  await screen.findByText("Ready to order", { includeHiddenElements: true });
}

describe("a new sample", () => {
  test("shows each invalid entry's message and keeps the text", async () => {
    await openNewSample({ samples: [buildAirSample({ sampleCode: "01A" })] });
    await typeText("Sample ID", "01a");
    await typeText("Flow rate", "31");
    await pickDate("Start", "2027-01-08T10:10");
    await pickDate("Stop", "2027-01-08T10:00");

    await pressButton("Save");

    expect(screen.getByText("Another sample in this inspection has this ID")).toBeOnTheScreen();
    expect(screen.getByText("Enter the location")).toBeOnTheScreen();
    expect(screen.getByText("Flow rate must be between 0.1 and 30 L/min")).toBeOnTheScreen();
    expect(screen.getByText("Stop time must be after the start time")).toBeOnTheScreen();
    expect(screen.getByLabelText("Flow rate")).toHaveDisplayValue("31");
  });

  test("the next bulk sample of the same material takes two taps", async () => {
    const { inspectionId } = await openNewSample({ specialty: "asbestos" });
    await typeText("Sample ID", "01A");
    await typeText("Location", "Boiler room");
    await typeText("Material", "Pipe wrap");
    await pressButton("Save & next");
    await screen.findByDisplayValue("01B");

    await pressButton("Boiler room");
    await pressButton("Save & next");

    await waitForServerSamples(inspectionId, [
      { sampleCode: "01A" },
      { sampleCode: "01B", type: "bulk", locationDesc: "Boiler room", material: "Pipe wrap" },
    ]);
  });

  test("Save & next scrolls back to the top", async () => {
    await openNewSample({ specialty: "asbestos" });
    await typeText("Location", "Boiler room");
    ScrollView.prototype.scrollTo.mockClear();

    await pressButton("Save & next");
    await screen.findByDisplayValue("270108-A301-02");

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
  });

  test("a 24 1/8 × 3 1/4 in sill wipe shows and stores its area", async () => {
    const { inspectionId } = await openNewSample({ specialty: "lead" });
    await typeText("Location", "Bedroom");
    await pressOption("Surface", "Sill");
    await typeText("Length", "24 1/8");
    await typeText("Width", "3 1/4");
    expect(screen.getByText("0.544 ft²")).toBeOnTheScreen();

    await pressButton("Save");

    await waitForServerSamples(inspectionId, [
      { surfaceType: "sill", length: 24.125, width: 3.25, areaCm2: 505.8457625 },
    ]);
  });

  test("a field blank saves with only a scanned cassette number", async () => {
    const { inspectionId, device } = await openNewSample();
    await selectOption("Purpose", "Field blank");
    await pressButton("Scan barcode");
    await scanBarcode(device, "34871162");

    await pressButton("Save");

    await waitForServerSamples(inspectionId, [
      { purpose: "field_blank", cassetteSerialNumber: "34871162", flowLpm: null },
    ]);
  });

  test("the scanner links to Settings when the camera is denied", async () => {
    const { device } = await openNewSample();
    device.camera.setPermission("denied");
    await pressButton("Scan barcode");

    await pressButton("Open settings");

    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a keystroke re-renders only its field", async () => {
    await openNewSample();
    renderFieldFrame.mockClear();

    await typeText("Location", "L");

    expect(renderFieldFrame.mock.calls.map(([{ label }]) => label)).toEqual(["Location"]);
  });
});

describe("a stored sample", () => {
  test.each([
    ["the start of daylight saving", "2026-03-08T06:55:07.250Z", "2026-03-08T07:05:07.250Z"],
    ["the repeated hour of November", "2026-11-01T05:55:00.000Z", "2026-11-01T06:05:00.000Z"],
  ])("saving again keeps the instants and 150 L across %s", async (_, startAt, stopAt) => {
    const { inspectionId } = await openSamplesTab({
      samples: [buildAirSample({ flowLpm: 15, startAt, stopAt })],
    });
    await pressText("Room 104");
    await typeText("Notes", "Door open");

    await pressButton("Save");

    await waitForServerSamples(inspectionId, [
      { notes: "Door open", startAt, stopAt, volumeL: 150 },
    ]);
  });

  test("saving keeps a stop time that another device recorded in the meantime", async () => {
    const { inspectionId, sampleRows } = await openSamplesTab({ samples: [buildRunningSample()] });
    await pressText("Room 104");
    await typeText("Notes", "Door open");
    await stopPumpElsewhere(sampleRows[0]);

    await pressButton("Save");

    await waitForServerSamples(inspectionId, [{ notes: "Door open", ...STOP_FIELDS }]);
  });

  test("an open editor drops Stop now when another device stops the pump", async () => {
    const { sampleRows } = await openSamplesTab({ samples: [buildRunningSample()] });
    await pressText("Room 104");
    await screen.findByRole("button", { name: "Stop now" });

    await stopPumpElsewhere(sampleRows[0]);

    expect(screen.queryByRole("button", { name: "Stop now" })).not.toBeOnTheScreen();
    expect(screen.getByText("150 L")).toBeOnTheScreen();
  });

  test.each([
    [1, null],
    [0, "order-1"],
  ])(
    "a duplicate has %i low-volume warnings when the clearance's orderId is %j",
    async (expectedCount, orderId) => {
      const clearance = buildAirSample({ sampleCode: "C-1", purpose: "clearance", orderId });
      const duplicate = buildAirSample({ purpose: "duplicate", locationDesc: "Gym" });
      await openSamplesTab({ specialty: "asbestos", samples: [clearance, duplicate] });

      await pressText("Gym");
      await screen.findByText("PCM detection limit");

      expect(screen.queryAllByText("PCM clearance needs at least 270 L of air.")).toHaveLength(
        expectedCount,
      );
    },
  );

  test("is deleted after a confirmation", async () => {
    const { inspectionId } = await openSamplesTab({ samples: [buildBulkSample()] });
    await pressText("Room 104");

    await pressButton("Delete sample");
    await pressButton("Delete");

    expect(await screen.findByText("No samples yet")).toBeOnTheScreen();
    await waitForServerSamples(inspectionId, []);
  });

  test.each([
    ["This sample is in a lab order, so it can't be changed.", { orderId: "order-1" }, false],
    ["Only Dana Reyes can change this sample.", {}, true],
  ])("is read-only with the banner %j", async (message, sampleFields, isColleague) => {
    await openSamplesTab({ samples: [buildAirSample(sampleFields)], isColleague });

    await pressText("Room 104");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });
});
