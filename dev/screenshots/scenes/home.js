import { randomUUID } from "node:crypto";

import { callAs, createAuthUser, readRow, writeRows } from "../../emulatorAdmin";

const LONG_SITE_NAME =
  "St. Bartholomew's Regional Rehabilitation and Long-Term Care Center, East Pavilion";

async function createEmptyOrganization() {
  const user = await createAuthUser(`${randomUUID()}@labbound.example`, randomUUID());
  await callAs(user, "createOrganization", {
    name: "Northgate Environmental",
    orderNumberPrefix: "NGE",
    displayName: "Morgan Ellis",
  });
  return user;
}

export const scenes = [
  {
    name: "home",
    role: "inspector",
    async run({ capture, pressButton, pressByRole, scrollToText, typeText }) {
      await capture("home");
      await scrollToText("Recent inspections");
      await capture("home-recent");
      await pressButton("Open menu");
      await capture("drawer");
      await pressByRole("menuitem", "Inspections");
      await capture("inspections");
      await pressByRole("radio", "Mold");
      await capture("inspections-filtered");
      await typeText("Search inspections", "airport");
      await capture("inspections-no-match");
    },
  },
  {
    name: "empty-organization",
    role: null,
    async run({ capture, navigateTo, pressButton, signIn, waitUntilSynced }) {
      await signIn(await createEmptyOrganization());
      await waitUntilSynced();
      await capture("home-empty");
      await navigateTo("Inspections");
      await capture("inspections-empty");
      await navigateTo("Sites");
      await capture("sites-empty");
      await navigateTo("InspectionSetup");
      await pressButton("Start inspection");
      await capture("setup-errors");
      await pressButton("Site");
      await capture("site-picker-empty");
    },
  },
  {
    name: "sites",
    role: "inspector",
    async run({ demo, capture, navigateTo, pressButton, setOnline, setPermission, typeText }) {
      await navigateTo("Sites");
      await capture("sites");
      await navigateTo("SiteDetail", { siteId: demo.ids.sites.library });
      await capture("site-detail");
      await pressButton("Edit site");
      await capture("site-editor");
      await navigateTo("SiteDetail", { siteId: demo.ids.sites.daycare });
      await capture("site-read-only");
      await navigateTo("SiteDetail", { siteId: randomUUID() });
      await capture("site-missing");

      await setOnline(false);
      await setPermission("location", "denied");
      await navigateTo("SiteEditor");
      await typeText("Name", "Maple Court");
      await pressButton("Use my location");
      await pressButton("Save site");
      await capture("site-editor-errors");
      await pressButton("Close");
      await capture("site-editor-discard");
    },
  },
  {
    name: "inspection-setup",
    role: "inspector",
    async run({ demo, capture, pressButton, pressOption, pressText, typeText }) {
      const site = await readRow("sites", demo.ids.sites.clinic);
      await writeRows("sites", [{ ...site, name: LONG_SITE_NAME, updatedAt: Date.now() }]);
      await pressButton("New inspection");
      await pressButton("Site");
      await capture("site-picker");
      await typeText("Search sites", "bartholomew");
      await pressText(LONG_SITE_NAME);
      await pressOption("Specialty", "Asbestos");
      await capture("setup");
      await pressButton("Start inspection");
      await pressButton("More actions");
      await capture("inspection-menu");
      await pressText("Delete inspection");
      await capture("inspection-delete");
      await pressButton("Delete");
      await capture("home-toast");
    },
  },
];
