import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import {
  buildAirSample,
  buildBulkSample,
  buildHomogeneousArea,
  buildRunningSample,
} from "../support/factories/samples";
import {
  drawSignature,
  pressButton,
  pressByRole,
  pressOption,
  pressText,
  typeText,
} from "../support/interactions";
import { seedJob, signOrder, submitOrderElsewhere } from "../support/orderScreens";
import { addLab, findRows, writeRows } from "../support/organization";
import { navigateBack, navigateTo, renderApp, restartApp } from "../support/renderApp";
import { setOnline } from "../support/userFlows";

const SUBMITTED_TEXT = "The lab has this order and is waiting for the samples.";
const OUTDATED_TEXT = "The order has changed";
const SIGNATURE_ERROR = "Sign to relinquish the samples";

function openBuilder(job, user = job.inspector) {
  return renderApp({ user, route: "OrderBuilder", params: job.params });
}

async function findSubmittedOrders(job) {
  await screen.findByText(SUBMITTED_TEXT);
  return findRows("orders", job.params);
}

describe("submitting", () => {
  test("orders 60 samples with positive stop in 6 taps and the signature", async () => {
    const homogeneousAreaId = randomUUID();
    const job = await seedJob({
      specialty: "asbestos",
      sampleCount: 60,
      buildSample: (fields) => buildBulkSample({ ...fields, homogeneousAreaId }),
    });
    await writeRows("homogeneousAreas", [
      buildHomogeneousArea({ ...job.ownership, id: homogeneousAreaId }),
    ]);
    await renderApp({
      user: job.inspector,
      route: "Inspection",
      params: { ...job.params, screen: "OrdersTab" },
    });

    await pressButton("New order");
    await pressButton("Set analysis for all");
    await pressText("PLM, EPA 600/R-93/116");
    await pressByRole("switch", "Positive stop");
    await pressOption("Turnaround", "24 h");
    await signOrder();
    await pressButton("Submit 60 samples");

    const [order] = await findSubmittedOrders(job);
    expect(order).toMatchObject({ status: "submitted", turnaround: "24h", isPositiveStop: true });
    expect(order.sampleLines.filter((line) => line.analysisCode === "PLM")).toHaveLength(60);
  });

  test("a double tap makes one order", async () => {
    const job = await seedJob();
    await openBuilder(job);
    await signOrder();
    const submitButton = await screen.findByRole("button", { name: "Submit 3 samples" });

    await act(async () => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });

    expect(await findSubmittedOrders(job)).toHaveLength(1);
  });

  test("termination before the draft is cleared leaves one order and no reusable signature", async () => {
    const job = await seedJob();
    const { device } = await openBuilder(job);
    await signOrder();
    await setOnline(device, false);
    const removal = jest
      .spyOn(device.storage, "multiRemove")
      .mockReturnValue(new Promise(() => {}));
    await pressButton("Submit 3 samples");
    await waitFor(() => expect(removal).toHaveBeenCalled());
    removal.mockRestore();

    await restartApp({ route: "Orders" });
    await setOnline(device, true);
    await screen.findByText("Submitted");
    const orders = await findRows("orders", job.params);
    await pressText("Submitted");
    await pressButton("Cancel order");
    await pressButton("Cancel order");
    await navigateTo("OrderBuilder", job.params);

    expect(orders).toHaveLength(1);
    expect(await screen.findByText("Sign")).toBeOnTheScreen();
  });

  test("without a signature it marks the field and keeps the notes", async () => {
    await openBuilder(await seedJob());
    await typeText("Notes for the lab", "Call with results");

    await pressButton("Submit 3 samples");

    expect(screen.getByText(SIGNATURE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes for the lab")).toHaveDisplayValue("Call with results");
  });
});

test("the selection, turnaround, notes and signature survive termination", async () => {
  const job = await seedJob();
  await openBuilder(job);
  await pressByRole("checkbox", "02 · Room 102");
  await signOrder();
  await pressOption("Turnaround", "3-day");
  await typeText("Notes for the lab", "Call with results");

  await restartApp({ route: "OrderBuilder", params: job.params });
  await pressButton("Submit 2 samples");

  expect(await findSubmittedOrders(job)).toMatchObject([
    {
      turnaround: "3-day",
      notes: "Call with results",
      sampleLines: [{ locationDesc: "Room 101" }, { locationDesc: "Room 103" }],
    },
  ]);
});

describe("the signature", () => {
  test("is asked for again after a sample is deselected", async () => {
    await openBuilder(await seedJob());
    await signOrder();

    await pressByRole("checkbox", "02 · Room 102");
    await pressButton("Submit 2 samples");

    expect(screen.getByText(OUTDATED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(SIGNATURE_ERROR)).toBeOnTheScreen();
  });

  test("is asked for again after another device edits a sample", async () => {
    const job = await seedJob();
    await openBuilder(job);
    await signOrder();

    await act(() =>
      writeRows("samples", [{ ...job.samples[0], locationDesc: "Attic", updatedAt: Date.now() }]),
    );

    expect(await screen.findByText(OUTDATED_TEXT)).toBeOnTheScreen();
  });

  test("cannot be given before every sample has an analysis", async () => {
    await openBuilder(await seedJob({ specialty: "mold", buildSample: buildAirSample }));

    await pressText("Sign");

    expect(screen.getByText("Choose an analysis for 3 samples")).toBeOnTheScreen();
  });

  test("is not submitted by the second touch of a double tap on Done", async () => {
    await openBuilder(await seedJob());
    await pressText("Sign");
    await drawSignature();

    const doneButton = screen.getByRole("button", { name: "Done" });
    await act(async () => fireEvent.press(doneButton, { nativeEvent: { timestamp: 1000 } }));
    const submitButton = await screen.findByRole("button", { name: "Submit 3 samples" });
    await act(async () => fireEvent.press(submitButton, { nativeEvent: { timestamp: 1200 } }));

    expect(screen.getByRole("button", { name: "Submit 3 samples", busy: false })).toBeOnTheScreen();
  });

  test("cannot be empty", async () => {
    await openBuilder(await seedJob());
    await pressText("Sign");

    await pressButton("Done");

    expect(screen.getByText("Sign in the box first")).toBeOnTheScreen();
  });
});

describe("the samples", () => {
  test("warn about a missing outdoor reference", async () => {
    await openBuilder(await seedJob({ specialty: "mold", buildSample: buildAirSample }));

    expect(await screen.findByText("No outdoor reference sample yet.")).toBeOnTheScreen();
  });

  test("cannot be ordered while their pump runs", async () => {
    await openBuilder(
      await seedJob({ specialty: "mold", sampleCount: 1, buildSample: buildRunningSample }),
    );

    expect(
      await screen.findByText("1 sample can't be ordered until you stop the pump."),
    ).toBeOnTheScreen();
  });

  test("of a long list are chosen on their own screen", async () => {
    await openBuilder(await seedJob({ sampleCount: 9 }));

    await pressButton("Show all 9 samples");
    await pressButton("Select none");
    await pressByRole("checkbox", "05 · Room 105");
    await pressButton("Done");

    expect(await screen.findByRole("button", { name: "Submit 1 sample" })).toBeOnTheScreen();
  });
});

describe("a sample with unsaved changes", () => {
  async function leaveUnsavedChange(job) {
    await navigateTo("SampleEditor", { ...job.params, sampleId: job.samples[0].id });
    await typeText("Location", "Attic");
    await navigateBack();
  }

  test("blocks a signed order", async () => {
    const job = await seedJob();
    await openBuilder(job);
    await signOrder();
    await leaveUnsavedChange(job);

    await pressButton("Submit 3 samples");

    expect(screen.getByText("Save or discard the changes to 1 sample")).toBeOnTheScreen();
  });

  test("is ordered with the changes that are saved after Continue", async () => {
    const job = await seedJob();
    await openBuilder(job);
    await leaveUnsavedChange(job);

    await pressButton("Continue");
    await pressButton("Save");
    await signOrder();
    await pressButton("Submit 3 samples");

    const [order] = await findSubmittedOrders(job);
    expect(order.sampleLines[0].locationDesc).toBe("Attic");
  });
});

describe("the lab", () => {
  test("is the one of the last order", async () => {
    const job = await seedJob();
    const lab = await addLab(job.orgId, { name: "Tidewater Labs" });
    await submitOrderElsewhere(job, { lab, samples: [job.samples[0]] });

    await openBuilder(job);

    expect(await screen.findByText("Tidewater Labs")).toBeOnTheScreen();
  });

  test("is for an admin to add when there is none", async () => {
    await openBuilder(await seedJob({ hasLab: false }));

    expect(await screen.findByText(/^Ask your admin to add a lab/)).toBeOnTheScreen();
  });
});

test("a colleague cannot order the owner's samples", async () => {
  const job = await seedJob();

  await openBuilder(job, job.admin);

  expect(
    await screen.findByText("Only Dana Reyes can order this inspection's samples."),
  ).toBeOnTheScreen();
});
