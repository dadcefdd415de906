import { screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../support/device";
import { buildAirSample } from "../support/factories/samples";
import { pressButton, pressText, typeText } from "../support/interactions";
import { seedJob, submitOrderElsewhere } from "../support/orderScreens";
import { addLab, callAs, findRows, readRow } from "../support/organization";
import { renderApp, waitUntilSynced } from "../support/renderApp";
import {
  waitForServerNotification,
  waitForServerRow,
  waitForServerRows,
} from "../support/serverRows";
import {
  findInTimeline,
  markOrderReceived,
  openDrawerScreen,
  openTab,
  orderThreeSporeTraps,
  postResultsWithPdf,
  readLabReport,
  setOnline,
} from "../support/userFlows";

const SYNC_TIMEOUT_MS = 60_000;

describe("an order of 3 samples made in airplane mode", () => {
  let job;
  let device;
  let orderNumber;

  beforeEach(async () => {
    job = await seedJob({ specialty: "mold", buildSample: buildAirSample });
    ({ device } = await renderApp({ user: job.inspector }));
    await setOnline(device, false);
    await pressButton(/Continue draft/);
    orderNumber = await orderThreeSporeTraps();
  });

  test("prints a label with its local number, and is queued and pending", async () => {
    await pressButton("Print");

    await waitFor(() => expect(device.printer.printPdf).toHaveBeenCalledTimes(1));
    const [labelUri] = device.printer.printPdf.mock.lastCall;
    expect(await device.files.readText(labelUri)).toContain(orderNumber);
    expect(orderNumber).toMatch(/^NGE-\d{6}-[0-9A-Z]{4}$/);
    expect(screen.getByText("Offline · pending 1")).toBeVisible();
    await pressButton("Back");
    expect(await screen.findByText("Queued")).toBeVisible();
    expect(await findRows("orders", job.params)).toEqual([]);
  });

  test("is submitted under the same number within 60 s of reconnecting", async () => {
    await pressButton("Back");

    await setOnline(device, true);

    expect(await screen.findByText("Submitted", {}, { timeout: SYNC_TIMEOUT_MS })).toBeVisible();
    expect(screen.getByText(orderNumber)).toBeVisible();
    expect(await findRows("orders", job.params)).toMatchObject([
      { number: orderNumber, status: "submitted" },
    ]);
  });
});

test("the lab's receipt notifies the inspector and appears in the timeline", async () => {
  const job = await seedJob();
  const order = await submitOrderElsewhere(job);
  const inspectorDevice = await createTestDevice();
  await renderApp({ user: job.inspector, device: inspectorDevice });
  const pushToken = await inspectorDevice.notifications.getPushToken();
  await waitForServerRow("members", job.inspector.uid, { pushTokens: [pushToken] });

  await renderApp({ user: job.labStaff });
  await pressText(order.number);
  await markOrderReceived("Seal intact");

  await waitForServerRows("recordedPushMessages", { to: pushToken, title: "Samples received" }, [
    { data: { orderId: order.id } },
  ]);
  await waitForServerNotification(order.id, "received");
  await renderApp({ device: inspectorDevice });
  await pressButton(/^Notifications, \d unread$/);
  await pressText("Samples received");
  expect(await findInTimeline("Received")).toBeVisible();
  expect(await findInTimeline("Priya Nair · Seal intact")).toBeVisible();
});

test("the inspector reads the values and the PDF that the lab posted", async () => {
  const job = await seedJob({ specialty: "lead" });
  const order = await submitOrderElsewhere(job);
  await callAs(job.labStaff, "markOrderReceived", { orderId: order.id });
  const { device: labDevice } = await renderApp({ user: job.labStaff });
  await pressText(/^At the lab/);
  await pressText(order.number);
  await pressButton("Mark in analysis");
  const pdfBytes = await postResultsWithPdf(labDevice, ["7.2", "3.1", "<2.5"]);
  await waitUntilSynced();

  const { device: inspectorDevice } = await renderApp({ user: job.inspector });
  await openDrawerScreen("Orders");
  await pressText(order.number);

  expect(await screen.findByText("7.2 µg/ft²")).toBeVisible();
  expect(screen.getByText("3.1 µg/ft²")).toBeVisible();
  expect(screen.getByText("<2.5 µg/ft²")).toBeVisible();
  expect(await findInTimeline("Results posted")).toBeVisible();
  expect(await readRow("orders", order.id)).toMatchObject({ status: "results_posted" });
  expect(await readLabReport(inspectorDevice)).toEqual(pdfBytes);
});

test("the order builder does not list a sample that is in a submitted order", async () => {
  const job = await seedJob({ sampleCount: 2 });
  const [orderedSample, unorderedSample] = job.samples;
  await submitOrderElsewhere(job, { samples: [orderedSample] });
  await renderApp({ user: job.inspector });
  await pressButton(/Continue draft/);
  await openTab("Orders");

  await pressButton("New order");

  expect(await screen.findByText(unorderedSample.locationDesc, { exact: false })).toBeVisible();
  expect(screen.queryByText(orderedSample.locationDesc, { exact: false })).toBeNull();
});

test("a lab's inbox neither lists nor finds another lab's order", async () => {
  const job = await seedJob({ sampleCount: 2 });
  const ownOrder = await submitOrderElsewhere(job, { samples: [job.samples[0]] });
  const otherOrder = await submitOrderElsewhere(job, {
    samples: [job.samples[1]],
    lab: await addLab(job.orgId, { name: "Tidewater Labs" }),
    number: "NGE-270108-Z902",
  });

  await renderApp({ user: job.labStaff });

  expect(await screen.findByText(ownOrder.number)).toBeVisible();
  expect(screen.queryByText(otherOrder.number)).toBeNull();
  await typeText("Search", "NGE-270108");
  expect(screen.getByText(ownOrder.number)).toBeVisible();
  expect(screen.queryByText(otherOrder.number)).toBeNull();
});
