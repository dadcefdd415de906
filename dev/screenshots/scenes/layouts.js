import times from "lodash/times";
import { randomUUID } from "node:crypto";

import { findRows, readRow, writeRows } from "../../emulatorAdmin";

const ROW_COUNT = 300;
const NAMED_TABLES = [
  "organizations",
  "members",
  "labs",
  "licenses",
  "sites",
  "inspections",
  "samples",
  "orders",
  "statusEvents",
  "notifications",
];
const LONG_NAME_REPLACEMENTS = [
  [
    /Northgate Environmental/g,
    "Northgate Environmental Testing and Industrial Hygiene Consultants",
  ],
  [/Dana Reyes/g, "Alexandria Montgomery-Featherstonehaugh"],
  [/Priya Nair/g, "Priyadarshini Venkatasubramanian Nair"],
  [/Brookfield Analytical/g, "Brookfield Analytical Microscopy and Chemistry Laboratories"],
  [/Lead Risk Assessor/g, "Lead Inspector and Risk Assessor, Housing and Public Buildings"],
  [/Alder Street School/g, "Saint Bartholomew Regional Middle School, North Campus Annex"],
  [/418 Linden Avenue/g, "418 Linden Avenue Extension, Riverside Garden Apartments, Building C"],
  [/Room 104|Kitchen floor/g, "Second-floor science preparation room, behind the fume cabinet"],
  [/"Library"/g, '"Library and media center, between the reference shelves"'],
  [/(?<="sampleCode":")/g, "NORTHANNEX-BLDG2-"],
];

function lengthenNames(row) {
  const json = LONG_NAME_REPLACEMENTS.reduce(
    (text, [pattern, longName]) => text.replace(pattern, longName),
    JSON.stringify(row),
  );
  return JSON.parse(json);
}

/** Captures each `[pictureName, routeName, params]` of `routes`, returning to `startRouteName`. */
async function captureRoutes(phone, prefix, { startRouteName, routes }) {
  for (const [pictureName, routeName, params] of routes) {
    await phone.navigateTo(routeName, params);
    await phone.captureScreen(`${prefix}-${pictureName}`);
    await phone.navigateTo(startRouteName);
  }
}

function buildInspectorRoutes({ ids }) {
  const inspectionId = ids.inspections.moldDraft;
  const routes = [
    ["home", "Home"],
    ["inspections", "Inspections"],
    ["sites", "Sites"],
    ["site", "SiteDetail", { siteId: ids.sites.school }],
    ["setup", "InspectionSetup", { siteId: ids.sites.school }],
    ["form", "Inspection", { inspectionId }],
    ["samples", "Inspection", { inspectionId, screen: "SamplesTab" }],
    ["sample", "SampleEditor", { inspectionId, sampleId: ids.samples.moldDraft[0] }],
    ["photos", "Inspection", { inspectionId, screen: "PhotosTab" }],
    ["camera", "Camera", { inspectionId, sampleId: ids.samples.moldDraft[0] }],
    ["order-builder", "OrderBuilder", { inspectionId }],
    ["label", "Label", { orderId: ids.orders.submitted }],
    ["orders", "Orders"],
    ["order", "OrderDetail", { orderId: ids.orders.submitted }],
    ["results", "OrderDetail", { orderId: ids.orders.leadPosted }],
    ["report", "Report", { inspectionId }],
    ["notifications", "Notifications"],
    ["profile", "Profile"],
  ];
  return { startRouteName: "Home", routes };
}

function buildAdminRoutes({ ids, users }) {
  const routes = [
    ["admin", "Admin"],
    ["members", "Members"],
    ["member", "MemberEditor", { memberId: users.labStaff.uid }],
    ["labs", "Labs"],
    ["licenses", "Licenses"],
    ["colleague-form", "Inspection", { inspectionId: ids.inspections.moldDraft }],
  ];
  return { startRouteName: "Admin", routes };
}

function buildLabRoutes({ ids }) {
  const routes = [
    ["lab-inbox", "LabInbox"],
    ["lab-order", "LabOrder", { orderId: ids.orders.submitted }],
    ["lab-receipt", "LabReceipt", { orderId: ids.orders.submitted }],
    ["result-entry", "ResultEntry", { orderId: ids.orders.leadInAnalysis }],
  ];
  return { startRouteName: "LabInbox", routes };
}

function buildLongNameScene(name, userName, buildRoutes) {
  async function captureLongNames(phone) {
    const { orgId, users } = phone.demo;
    for (const table of NAMED_TABLES) {
      const rows = await findRows(table, { orgId });
      await writeRows(table, rows.map(lengthenNames));
    }
    await phone.signIn(users[userName]);
    await phone.waitUntilSynced();
    await captureRoutes(phone, "long", buildRoutes(phone.demo));
    await phone.pressButton("Open menu");
    await phone.captureScreen(`${name}-drawer`);
  }
  return { name, role: null, variantNames: ["narrow"], run: captureLongNames };
}

function captureTablet(phone) {
  return captureRoutes(phone, "wide", buildInspectorRoutes(phone.demo));
}

async function writeCopies(table, sourceId, buildOverrides) {
  const source = await readRow(table, sourceId);
  const copies = times(ROW_COUNT, (index) => ({
    ...source,
    id: randomUUID(),
    ...buildOverrides(source, 101 + index),
  }));
  await writeRows(table, copies);
}

async function captureLongLists(phone) {
  const { ids, users } = phone.demo;
  await writeCopies("sites", ids.sites.loft, (site, unit) => ({
    name: `Harbor Lofts ${unit}`,
    address: site.address.replace("3B", unit),
  }));
  await writeCopies("samples", ids.samples.moldDraft[0], (sample, room) => ({
    sampleCode: sample.sampleCode.replace(/\d+$/, room),
    locationDesc: `Room ${room}`,
  }));
  await phone.signIn(users.inspector);
  await phone.waitUntilSynced();

  async function captureScrolledList(name) {
    await phone.page.mouse.move(160, 400);
    await phone.page.mouse.wheel(0, 12_000);
    await phone.captureScreen(name);
  }

  await phone.navigateTo("Sites");
  await captureScrolledList("many-sites");
  await phone.navigateTo("Inspection", {
    inspectionId: ids.inspections.moldDraft,
    screen: "SamplesTab",
  });
  await captureScrolledList("many-samples");
  await phone.navigateTo("OrderBuilder", { inspectionId: ids.inspections.moldDraft });
  await phone.captureScreen("many-samples-to-order");
}

export const scenes = [
  buildLongNameScene("long-inspector", "inspector", buildInspectorRoutes),
  buildLongNameScene("long-admin", "admin", buildAdminRoutes),
  buildLongNameScene("long-lab", "labStaff", buildLabRoutes),
  { name: "tablet", role: "inspector", variantNames: ["tablet"], run: captureTablet },
  { name: "long-lists", role: null, run: captureLongLists },
];
