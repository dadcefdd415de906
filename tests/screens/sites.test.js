import { act, fireEvent, screen } from "@testing-library/react-native";

import { seedInspection } from "../support/formScreens";
import { pressButton, pressText, typeText } from "../support/interactions";
import { createTestOrganization } from "../support/organization";
import { navigateBack, renderApp } from "../support/renderApp";
import { addSite } from "../support/server/records";
import { waitForServerRow, waitForServerRows } from "../support/serverRows";

async function openSiteEditor() {
  const { orgId, inspector } = await createTestOrganization({ hasLab: false });
  const { device } = await renderApp({ user: inspector, route: "SiteEditor" });
  return { orgId, device };
}

async function openSiteDetail({ ownerRole }) {
  const team = await createTestOrganization({ hasLab: false });
  const site = await addSite(team[ownerRole]);
  const { device } = await renderApp({
    user: team.inspector,
    route: "SiteDetail",
    params: { siteId: site.id },
  });
  return { site, device };
}

describe("site editor", () => {
  test("sends a new site with its GPS pin to the server", async () => {
    const { orgId } = await openSiteEditor();

    await typeText("Name", " Canal Warehouse ");
    await typeText("Address", "12 Canal Road");
    await pressButton("Use my location");
    await pressButton("Save site");

    await waitForServerRows("sites", { orgId }, [
      { name: "Canal Warehouse", lat: 40.7128, lng: -74.006 },
    ]);
  });

  test("shows a missing address at its field", async () => {
    await openSiteEditor();

    await typeText("Name", "Canal Warehouse");
    await pressButton("Save site");

    expect(await screen.findByRole("alert", { name: "Enter the address" })).toBeVisible();
  });

  test("links to the settings when location is denied", async () => {
    const { device } = await openSiteEditor();
    device.location.setPermission("denied");

    await pressButton("Use my location");
    await pressButton("Open settings");

    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test("asks to turn Location on when the phone's switch is off", async () => {
    const { device } = await openSiteEditor();
    device.location.setEnabled(false);

    await pressButton("Use my location");

    expect(await screen.findByText(/^Location is off on this phone/)).toBeOnTheScreen();
  });

  test("keeps typed text when the user declines to discard it", async () => {
    await openSiteEditor();
    await typeText("Name", "Canal Warehouse");

    await navigateBack();
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Canal Warehouse");
  });
});

describe("site list", () => {
  test.each(["canal", "wharf road"])("a search for %j finds a site", async (query) => {
    const { inspector } = await createTestOrganization({ hasLab: false });
    await addSite(inspector, { name: "Canal Mill", address: "12 Wharf Road" });
    await addSite(inspector, { name: "Harbor Lofts", address: "3 Pier Lane" });
    await renderApp({ user: inspector, route: "Sites" });

    await typeText("Search sites", query);

    expect(await screen.findByText("Canal Mill")).toBeVisible();
    expect(screen.queryByText("Harbor Lofts")).toBeNull();
  });

  test("opens a site with its inspection history", async () => {
    const { inspector } = await createTestOrganization({ hasLab: false });
    await seedInspection(inspector, { number: "270108-A301" });
    await renderApp({ user: inspector, route: "Sites" });

    await pressText("Alder Street School");

    expect(await screen.findByRole("heading", { name: "Inspection history" })).toBeVisible();
    expect(screen.getByText(/270108-A301/)).toBeVisible();
  });
});

describe("site detail", () => {
  test("shows the new name after an edit", async () => {
    await openSiteDetail({ ownerRole: "inspector" });
    await pressButton("Edit site");

    await typeText("Name", "Alder Street Annex");
    await pressButton("Save site");

    expect(await screen.findByText("Alder Street Annex")).toBeVisible();
  });

  test("opens directions once for a double tap", async () => {
    const { site, device } = await openSiteDetail({ ownerRole: "inspector" });
    const button = await screen.findByRole("button", { name: "Directions" });

    await act(async () => fireEvent.press(button, { nativeEvent: { timestamp: 1000 } }));
    await act(async () => fireEvent.press(button, { nativeEvent: { timestamp: 1200 } }));

    expect(device.system.openDirections.mock.calls).toEqual([
      [{ lat: null, lng: null, address: site.address }],
    ]);
  });

  test("is read-only for a colleague's site", async () => {
    await openSiteDetail({ ownerRole: "admin" });

    expect(await screen.findByText(/Only Morgan Ellis, who added this site/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Edit site" })).toBeNull();
  });

  test("deletes a site that has no inspections", async () => {
    const { site } = await openSiteDetail({ ownerRole: "inspector" });

    await pressButton("Delete site");
    await pressButton("Delete");

    await waitForServerRow("sites", site.id, { deleted: true });
  });
});
