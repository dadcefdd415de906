import { screen, waitFor } from "@testing-library/react-native";
import times from "lodash/times";

import * as PumpCardModule from "../../components/samples/PumpCard";
import * as SampleListModule from "../../components/samples/SampleList";
import { takeConsoleErrors } from "../support/consoleErrors";
import {
  buildAirSample,
  buildBulkSample,
  buildHomogeneousArea,
  buildRunningSample,
} from "../support/factories/samples";
import { pressButton, pressOption, pressText, typeText } from "../support/interactions";
import { findRows, writeRows } from "../support/organization";
import { getCurrentRoute, restartApp } from "../support/renderApp";
import { openSamplesTab, waitForServerSamples } from "../support/sampleScreens";

const renderPumpCard = jest.spyOn(PumpCardModule, "default");
const renderSampleList = jest.spyOn(SampleListModule, "default");

describe("the list", () => {
  test("Order all counts no running or ordered sample and opens the order builder", async () => {
    const samples = [
      buildAirSample({ sampleCode: "01" }),
      buildAirSample({ sampleCode: "02" }),
      buildRunningSample({ sampleCode: "03" }),
      buildAirSample({ sampleCode: "04", orderId: "order-1" }),
    ];
    const { inspectionId } = await openSamplesTab({ samples });

    await pressButton("Order all 2");

    expect(getCurrentRoute()).toMatchObject({ name: "OrderBuilder", params: { inspectionId } });
  });

  test("search keeps only the matching samples", async () => {
    const samples = times(9, (index) =>
      buildBulkSample({ sampleCode: `B${index}`, locationDesc: `Room 10${index}` }),
    );
    await openSamplesTab({ samples });

    await typeText("Search samples", "room 107");

    expect(screen.getByText(/^Room 10/)).toHaveTextContent("Room 107");
  });

  test("renaming one of two samples with the same code makes both ready to order", async () => {
    await openSamplesTab({ samples: times(2, () => buildBulkSample({ sampleCode: "01" })) });

    await pressText("Same ID");
    await typeText("Sample ID", "02");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Order all 2" })).toBeOnTheScreen();
  });

  test("a colleague sees a running pump but cannot stop it or add a sample", async () => {
    await openSamplesTab({ samples: [buildRunningSample()], isColleague: true });

    await screen.findByText(/L so far/);

    expect(screen.queryByRole("button", { name: /^Stop pump|^Add sample/ })).toBeNull();
  });
});

describe("pumps", () => {
  async function startPump(inspectionFields) {
    const context = await openSamplesTab(inspectionFields);
    await pressButton("Add sample");
    await typeText("Location", "Library");
    await typeText("Flow rate", "10");
    await typeText("Target volume", "1200");
    context.device.setTime("2027-01-08T15:00:00Z");
    await pressButton("Start now");
    await screen.findByText(/You'll get a reminder/);
    return context;
  }

  test("another pump takes its location and two taps", async () => {
    const { inspectionId } = await startPump();
    await pressButton("Save & next");
    await screen.findByDisplayValue("270108-A301-02");

    await typeText("Location", "Gym");
    await pressButton("Start now");
    await pressButton("Save & next");

    const runningFields = {
      flowLpm: 10,
      targetVolumeL: 1200,
      startAt: expect.any(String),
      stopAt: null,
    };
    await waitForServerSamples(inspectionId, [
      runningFields,
      { ...runningFields, locationDesc: "Gym" },
    ]);
  });

  test("a target of 1,200 L at 10 L/min schedules a reminder two hours after the start", async () => {
    const { device, inspectionId } = await startPump();

    expect(device.notifications.getReminders()).toMatchObject([
      { at: expect.stringMatching(/^2027-01-08T17:00/), data: { inspectionId } },
    ]);
  });

  test("Start now saves the sample and leaves no unsaved entries", async () => {
    await startPump();

    await pressButton("Close");

    expect(await screen.findByText(/L so far/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });

  test("Start now on an incomplete sample keeps the start time as an unsaved entry", async () => {
    await openSamplesTab();
    await pressButton("Add sample");
    await pressButton("Start now");
    await pressButton("Close");

    await pressButton("Continue");

    expect(await screen.findByText("Pump running")).toBeOnTheScreen();
  });

  test("Stop makes the sample ready to order and cancels its reminder", async () => {
    const { device } = await startPump();
    await pressButton("Close");

    await pressButton("Stop pump 270108-A301-01");

    expect(await screen.findByText("Ready to order")).toBeOnTheScreen();
    expect(device.notifications.getReminders()).toEqual([]);
  });

  test("stopping the pump on another device cancels this device's reminder", async () => {
    const { device, inspectionId } = await startPump();
    await waitForServerSamples(inspectionId, [{ stopAt: null }]);
    const [sample] = await findRows("samples", { inspectionId });
    expect(device.notifications.getReminders()).toHaveLength(1);

    const stopFields = { stopAt: "2027-01-08T16:00:00.000Z", volumeL: 600 };
    await writeRows("samples", [{ ...sample, ...stopFields, updatedAt: sample.updatedAt + 1 }]);

    await waitFor(() => expect(device.notifications.getReminders()).toEqual([]));
  });

  test("deleting the inspection succeeds when its reminder cannot be cancelled", async () => {
    const { device } = await openSamplesTab({ samples: [buildRunningSample()] });
    await screen.findByText(/L so far/);
    jest
      .spyOn(device.notifications, "cancelReminder")
      .mockRejectedValue(new Error("No alarm service"));

    await pressButton("More actions");
    await pressText("Delete inspection");
    await pressButton("Delete");

    expect(await screen.findByText("Inspection deleted")).toBeOnTheScreen();
    expect(takeConsoleErrors()).toContainEqual(expect.stringContaining("No alarm service"));
  });

  test("a reminder that sign-out cancelled returns when the account opens again", async () => {
    const { device, inspectionId } = await startPump();
    await waitForServerSamples(inspectionId, [{ stopAt: null }]);
    await device.notifications.clearNotifications();

    await restartApp();

    await waitFor(() => expect(device.notifications.getReminders()).toHaveLength(1));
  });

  test("after an offline restart, Home shows the pump of an old inspection with its elapsed time", async () => {
    const { device } = await startPump({ date: "2026-06-01", status: "completed" });
    device.setOnline(false);
    device.setTime("2027-01-08T16:30:20Z");

    await restartApp();

    const pumpRow = await screen.findByRole("button", { name: /Pump running/ });
    expect(pumpRow).toHaveTextContent(/1:30:\d\d · 90\d L/);
    expect(pumpRow).toHaveTextContent(/Library.*Alder Street School/);
  });

  test("Home shows another device's pump of yesterday after a 23-hour day", async () => {
    const { device } = await openSamplesTab({
      date: "2027-03-14",
      samples: [buildRunningSample({ startAt: "2027-03-15T03:00:00Z" })],
    });
    await screen.findByRole("button", { name: /^Stop pump/ });
    device.setTime("2027-03-15T00:30:00-04:00");

    await restartApp();

    expect(await screen.findByRole("button", { name: /Pump running/ })).toBeOnTheScreen();
  });

  test("a running pump re-renders only its timer", async () => {
    const { device } = await openSamplesTab({
      samples: [buildRunningSample({ startAt: "2027-01-08T10:00:00Z" })],
    });
    await screen.findByText("No outdoor reference sample yet.");
    expect(renderPumpCard).toHaveBeenCalled();
    renderPumpCard.mockClear();
    renderSampleList.mockClear();

    device.setTime("2027-01-08T10:03:00Z");
    await screen.findByText(/^03:\d\d$/);

    expect(renderPumpCard).not.toHaveBeenCalled();
    expect(renderSampleList).not.toHaveBeenCalled();
  });
});

describe("homogeneous areas", () => {
  const patch = buildHomogeneousArea({
    code: "HA-01",
    description: "Elbow patch",
    materialClass: "thermal_patch",
    quantity: 2,
  });

  async function openAreas(areas, samples) {
    const context = await openSamplesTab({ specialty: "asbestos", areas, samples });
    await pressOption("Show", "Areas");
    return context;
  }

  async function enterCeilingTexture() {
    await typeText("Description", "Ceiling texture");
    await pressOption("Class", "Surfacing");
    await pressOption("Friable?", "Yes");
    await typeText("Quantity", "6,200");
  }

  async function savePatchSample() {
    await pressButton("Add a sample of HA-01");
    await typeText("Sample ID", "01A");
    await typeText("Location", "Boiler room");
    await pressButton("Save & next");
  }

  test("Save & sample opens a sample of the new area, which asks for 7 samples", async () => {
    await openAreas([]);
    await pressButton("Add area");
    await enterCeilingTexture();

    await pressButton("Save & sample");

    expect(await screen.findByLabelText("Material")).toHaveDisplayValue("Ceiling texture");
    expect(screen.getByText("0 of 7 samples")).toBeOnTheScreen();
  });

  test("an assumed material offers no sample", async () => {
    await openAreas([buildHomogeneousArea({ isAssumed: true })]);

    await screen.findByText("Assumed");

    expect(screen.queryByRole("button", { name: /^Add a sample/ })).toBeNull();
  });

  test("an area with an ordered sample cannot be deleted", async () => {
    await openAreas(
      [patch],
      [buildBulkSample({ homogeneousAreaId: patch.id, orderId: "order-1" })],
    );
    await pressText("Elbow patch");

    await pressButton("Delete area");
    await pressButton("Delete");

    expect(await screen.findByText(/HA-01 has samples in a lab order/)).toBeOnTheScreen();
    expect(screen.getByText("Elbow patch")).toBeOnTheScreen();
  });

  test("one tap moves from a complete area to the next", async () => {
    await openAreas([patch, buildHomogeneousArea({ code: "HA-02", description: "Plaster" })]);
    await savePatchSample();

    await pressButton("Go to HA-02");

    expect(screen.getByLabelText("Sample ID")).toHaveDisplayValue("02A");
    expect(screen.getByLabelText("Material")).toHaveDisplayValue("Plaster");
  });

  test("an area created from the sample editor is selected on return", async () => {
    await openAreas([patch]);
    await savePatchSample();
    await pressButton("New area");
    await enterCeilingTexture();

    await pressButton("Save & sample");

    await waitFor(() =>
      expect(screen.getByLabelText("Material")).toHaveDisplayValue("Ceiling texture"),
    );
  });
});
