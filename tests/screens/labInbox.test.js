import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressText, scanBarcode, typeText } from "../support/interactions";
import { addLabOrder, createLabOrder } from "../support/labOrders";
import { addLab } from "../support/organization";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { SPORE_TRAP } from "../support/resultFixtures";
import { waitForServerRow } from "../support/serverRows";

describe("inbox", () => {
  let team;
  let otherLabOrder;

  beforeAll(async () => {
    team = await createLabOrder([SPORE_TRAP], { status: "submitted", number: "NGE-STANDARD" });
    const otherLab = await addLab(team.orgId);
    await addLabOrder(team, [SPORE_TRAP], {
      status: "submitted",
      number: "NGE-RUSH",
      turnaround: "24h",
      submittedAt: "2027-01-08T16:00:00.000Z",
    });
    await addLabOrder(team, [{ sampleCode: "ATTIC-7" }], {
      number: "NGE-ANALYSIS",
      receivedAt: "2020-01-06T15:00:00.000Z",
    });
    otherLabOrder = await addLabOrder(team, [SPORE_TRAP], {
      status: "submitted",
      number: "NGE-OTHER",
      labId: otherLab.id,
    });
  });

  function getOrderNumbers() {
    return screen.getAllByText(/^NGE-/).map((element) => element.props.children);
  }

  test("lists this lab's orders to receive, rush first", async () => {
    await renderApp({ user: team.labStaff });

    await waitFor(() => expect(getOrderNumbers()).toEqual(["NGE-RUSH", "NGE-STANDARD"]));
  });

  test("a search by sample code finds an order of another tab, with its due date", async () => {
    await renderApp({ user: team.labStaff });

    await typeText("Search", "attic-7");

    expect(getOrderNumbers()).toEqual(["NGE-ANALYSIS"]);
    expect(screen.getByText(/^In analysis · .* overdue$/)).toBeOnTheScreen();
  });

  test("scanning a label opens its order", async () => {
    const { device } = await renderApp({ user: team.labStaff });

    await pressButton("Scan a label");
    await scanBarcode(device, team.order.id);

    expect(getCurrentRoute()).toMatchObject({
      name: "LabOrder",
      params: { orderId: team.order.id },
    });
  });

  test("the label scanner reads only QR codes", async () => {
    await renderApp({ user: team.labStaff });

    await pressButton("Scan a label");

    expect(await screen.findByTestId("camera-view")).toHaveProp("barcodeTypes", ["qr"]);
  });

  test("scanning another lab's label reveals nothing about its order", async () => {
    const { device } = await renderApp({ user: team.labStaff });

    await pressButton("Scan a label");
    await scanBarcode(device, otherLabOrder.id);

    expect(await screen.findByText("This label isn't in your inbox")).toBeOnTheScreen();
    expect(screen.queryByText(/NGE-OTHER/)).toBeNull();
  });
});

test("a receipt records who received the order, the note and a damaged sample", async () => {
  const { labStaff, order } = await createLabOrder([SPORE_TRAP, SPORE_TRAP], {
    status: "submitted",
  });
  await renderApp({ user: labStaff, route: "LabOrder", params: { orderId: order.id } });

  await pressButton("Mark received");
  await typeText("Condition note", "Box crushed");
  await pressText("270108-A301-02");
  await pressText("Damaged");
  await screen.findByText("Damaged");
  await pressButton("Confirm receipt");

  await waitForServerRow("orders", order.id, {
    status: "received",
    receivedByName: "Priya Nair",
    receivedNote: "Box crushed",
    sampleConditions: { [order.sampleLines[1].sampleId]: "damaged" },
  });
});

test("a cancelled order cannot be received", async () => {
  const { labStaff, order } = await createLabOrder([SPORE_TRAP], { status: "cancelled" });

  await renderApp({ user: labStaff, route: "LabOrder", params: { orderId: order.id } });

  expect(await screen.findByText("Cancelled by the inspector")).toBeOnTheScreen();
  expect(screen.queryByText("Mark received")).toBeNull();
});
