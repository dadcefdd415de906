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
    async run({ captureScreen, pressButton, pressByRole, scrollToText, typeText }) {
      await captureScreen("home");
      await scrollToText("Recent inspections");
      await captureScreen("home-recent");
      await pressButton("Open menu");
      await captureScreen("drawer");
      await pressButton("Inspections");
      await captureScreen("inspections");
      await pressByRole("radio", "Mold");
      await captureScreen("inspections-filtered");
      await typeText("Search inspections", "airport");
      await captureScreen("inspections-no-match");
    },
  },
  {
    name: "empty-organization",
    role: null,
    async run({ captureScreen, navigateTo, pressButton, signIn, waitUntilSynced }) {
      await signIn(await createEmptyOrganization());
      await waitUntilSynced();
      await captureScreen("home-empty");
      await navigateTo("Inspections");
      await captureScreen("inspections-empty");
      await navigateTo("Sites");
      await captureScreen("sites-empty");
      await navigateTo("InspectionSetup");
      await pressButton("Start inspection");
      await captureScreen("setup-errors");
      await pressButton("Site");
      await captureScreen("site-picker-empty");
    },
  },
  {
    name: "sites",
    role: "inspector",
    async run({
      demo,
      captureScreen,
      navigateTo,
      pressButton,
      setOnline,
      setPermission,
      typeText,
    }) {
      await navigateTo("Sites");
      await captureScreen("sites");
      await navigateTo("SiteDetail", { siteId: demo.ids.sites.library });
      await captureScreen("site-detail");
      await pressButton("Edit site");
      await captureScreen("site-editor");
      await navigateTo("SiteDetail", { siteId: demo.ids.sites.daycare });
      await captureScreen("site-read-only");
      await navigateTo("SiteDetail", { siteId: randomUUID() });
      await captureScreen("site-missing");

      await setOnline(false);
      await setPermission("location", "denied");
      await navigateTo("SiteEditor");
      await typeText("Name", "Maple Court");
      await pressButton("Use my location");
      await pressButton("Save site");
      await captureScreen("site-editor-errors");
      await pressButton("Close");
      await captureScreen("site-editor-discard");
    },
  },
  {
    name: "inspection-setup",
    role: "inspector",
    async run({
      demo,
      captureScreen,
      disableToastTimeout,
      pressButton,
      pressOption,
      pressText,
      typeText,
    }) {
      const site = await readRow("sites", demo.ids.sites.clinic);
      await writeRows("sites", [{ ...site, name: LONG_SITE_NAME, updatedAt: Date.now() }]);
      await pressButton("New inspection");
      await pressButton("Site");
      await captureScreen("site-picker");
      await typeText("Search sites", "bartholomew");
      await pressText(LONG_SITE_NAME);
      await pressOption("Specialty", "Asbestos");
      await captureScreen("setup");
      await pressButton("Start inspection");
      await pressButton("More actions");
      await captureScreen("inspection-menu");
      await pressText("Delete inspection");
      await captureScreen("inspection-delete");
      await disableToastTimeout();
      await pressButton("Delete");
      await captureScreen("home-toast", { hasToast: true });
    },
  },
];
