import { act, screen, waitFor } from "@testing-library/react-native";

import { getDocumentText } from "../support/exportContext";
import { PNG_BASE64 } from "../support/fileContents";
import { pressButton, pressByRole, pressText, typeText } from "../support/interactions";
import { seedJob, signOrder, submitOrderElsewhere } from "../support/orderScreens";
import { callAs } from "../support/organization";
import { getCurrentRoute, navigateTo, renderApp } from "../support/renderApp";
import { waitForServerRow } from "../support/serverRows";
import { setOnline } from "../support/userFlows";

/** Leaves the app offline on the label of a queued order. */
async function queueOrder() {
  const job = await seedJob();
  const { device } = await renderApp({
    user: job.inspector,
    route: "OrderBuilder",
    params: job.params,
  });
  await setOnline(device, false);
  await typeText("Notes for the lab", "Call with results");
  await signOrder();
  await pressButton("Submit 3 samples");
  await screen.findByText(/^Queued\. It will reach the lab/);
  return { job, device, params: getCurrentRoute().params };
}

async function openSubmittedOrder(route) {
  const job = await seedJob();
  const order = await submitOrderElsewhere(job);
  const params = { orderId: order.id };
  const { device } = await renderApp({ user: job.inspector, route, params });
  return { job, order, device, params };
}

function markReceived(job, order, receipt) {
  return act(() => callAs(job.labStaff, "markOrderReceived", { orderId: order.id, ...receipt }));
}

/** Presses the button, then the one with the same title in its confirmation. */
async function pressAndConfirm(title) {
  await pressButton(title);
  await pressButton(title);
}

describe("offline, the label screen", () => {
  test("prints a 4 × 6 in PDF with the local order number", async () => {
    const { device } = await queueOrder();

    await pressButton("Print");

    await waitFor(() => expect(device.printer.printPdf).toHaveBeenCalledTimes(1));
    const [{ html, width, height }] = device.printer.createPdf.mock.lastCall;
    expect({ width, height }).toEqual({ width: 288, height: 432 });
    expect(getDocumentText(html)).toMatch(/Brookfield Analytical.*NGE-\d{6}-\w{4} 3 samples/);
  });

  test.each([
    ["Share as PDF", "application/pdf"],
    ["Share as image", "image/png"],
  ])("offers %s", async (actionTitle, mimeType) => {
    const { device } = await queueOrder();

    await pressButton("Share");
    await pressText(actionTitle);

    await waitFor(() => expect(device.sharing.sharedFiles).toMatchObject([{ mimeType }]));
  });

  test("prints the chain of custody with the signature", async () => {
    const { device } = await queueOrder();

    await pressText("Chain of custody");
    await pressText("Print a copy");

    await waitFor(() => expect(device.printer.printPdf).toHaveBeenCalledTimes(1));
    expect(device.printer.createPdf.mock.lastCall[0].html).toContain(PNG_BASE64);
  });
});

describe("an order that was never sent", () => {
  test("can be discarded, which frees its samples", async () => {
    const { job, params } = await queueOrder();
    await navigateTo("OrderDetail", params);

    await pressAndConfirm("Discard order");
    await screen.findByText("Order discarded");
    await navigateTo("OrderBuilder", job.params);

    expect(await screen.findByText("Samples · 3 of 3")).toBeOnTheScreen();
  });

  test("is rejected with a void label when another device ordered a sample first", async () => {
    const { job, device } = await queueOrder();
    await act(() => submitOrderElsewhere(job, { samples: [job.samples[1]] }));

    await setOnline(device, true);

    expect(
      await screen.findByText("This order was rejected. Its label is void."),
    ).toBeOnTheScreen();
    expect(screen.getByText(/270108-A301-02/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Print" })).toBeNull();
  });

  test("can be ordered again after a rejection, with its notes and a new signature", async () => {
    const { job, device } = await queueOrder();
    await act(() => submitOrderElsewhere(job, { samples: [job.samples[1]] }));
    await setOnline(device, true);

    await pressButton("Order again");

    expect(await screen.findByText("Samples · 2 of 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes for the lab")).toHaveDisplayValue("Call with results");
    expect(screen.getByText("Sign")).toBeOnTheScreen();
  });
});

describe("a submitted order", () => {
  test("lists the analysis and quantity of each sample", async () => {
    await openSubmittedOrder("OrderDetail");

    expect(await screen.findAllByText("Floor · 1 ft²\nLead wipe, SW-846 7000B")).toHaveLength(3);
  });

  test("lists its first five samples, and the rest after Show more", async () => {
    const job = await seedJob({ sampleCount: 7 });
    const order = await submitOrderElsewhere(job);
    await renderApp({ user: job.inspector, route: "OrderDetail", params: { orderId: order.id } });
    expect(await screen.findAllByText(/^0\d · Room/)).toHaveLength(5);

    await pressButton("Show more (2 left)");

    expect(screen.getAllByText(/^0\d · Room/)).toHaveLength(7);
  });

  test("can be cancelled, which voids its label", async () => {
    const { order, params } = await openSubmittedOrder("OrderDetail");

    await pressAndConfirm("Cancel order");
    await navigateTo("Label", params);

    expect(await screen.findByText("VOID")).toBeOnTheScreen();
    await waitForServerRow("orders", order.id, { status: "cancelled" });
  });

  test("shows the receipt and a damaged sample immediately", async () => {
    const { job, order } = await openSubmittedOrder("OrderDetail");

    await markReceived(job, order, {
      receivedNote: "Bag torn",
      sampleConditions: { [job.samples[1].id]: "damaged" },
    });

    expect(await screen.findByText("Damaged: sample 02")).toBeOnTheScreen();
    expect(await screen.findByText("Priya Nair · Bag torn")).toBeOnTheScreen();
  });

  test("cannot be cancelled once the lab has received it", async () => {
    const { job, order } = await openSubmittedOrder("OrderDetail");
    await screen.findByRole("button", { name: "Cancel order" });

    await markReceived(job, order);

    await waitFor(() => expect(screen.queryByRole("button", { name: "Cancel order" })).toBeNull());
  });

  test("reports that an offline cancellation was rejected after receipt", async () => {
    const { job, order, device } = await openSubmittedOrder("OrderDetail");
    await setOnline(device, false);
    await pressAndConfirm("Cancel order");
    await screen.findByText(/^The lab hasn't been told yet/);
    await markReceived(job, order);

    await setOnline(device, true);

    expect(await screen.findByText("This order wasn't cancelled")).toBeOnTheScreen();
  });

  test("cannot be cancelled by a colleague", async () => {
    const job = await seedJob();
    const order = await submitOrderElsewhere(job);

    await renderApp({ user: job.admin, route: "OrderDetail", params: { orderId: order.id } });

    expect(await screen.findByText("Timeline")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cancel order" })).toBeNull();
  });
});

describe("the Orders list", () => {
  test("finds an order by part of its number and opens it", async () => {
    const { order, params } = await openSubmittedOrder("Orders");

    await typeText("Search orders", "z901");
    await pressText(order.number);

    expect(getCurrentRoute()).toMatchObject({ name: "OrderDetail", params });
  });

  test("shows an empty state when a filter matches nothing", async () => {
    await openSubmittedOrder("Orders");

    await pressByRole("radio", "Results posted");

    expect(await screen.findByText("No orders match")).toBeOnTheScreen();
  });
});
