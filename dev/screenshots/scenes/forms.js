import { randomUUID } from "node:crypto";

import { readRow, writeRows } from "../../emulatorAdmin";

const XRF_ROOMS = ["Living room", "Kitchen", "Front bedroom", "Upstairs hall and stairwell"];
const XRF_COMPONENTS = ["Wall", "Window sill", "Door casing", "Baseboard", "Window sash"];

function buildXrfReadings(readingCount) {
  return Array.from({ length: readingCount }, (_, index) => ({
    rowId: randomUUID(),
    room: XRF_ROOMS[Math.floor(index / 10) % XRF_ROOMS.length],
    side: `Side ${"ABCD"[index % 4]}`,
    component: XRF_COMPONENTS[index % XRF_COMPONENTS.length],
    substrate: index % 5 === 0 ? "Plaster" : "Wood",
    paintCondition: index % 7 === 1 ? "Deteriorated" : "Intact",
    leadLoading: index % 7 === 1 ? 4.2 : (index % 4) / 10,
  }));
}

function buildLongTemplate(orgId) {
  const fields = Array.from({ length: 500 }, (_, index) => ({
    key: `point${index + 1}`,
    label: `Point ${index + 1}`,
    type: "number",
    unit: "%",
    required: index + 1 === 450,
  }));
  return {
    id: randomUUID(),
    orgId,
    specialty: "mold",
    version: 9,
    sections: [],
    fields,
    createdAt: Date.now(),
  };
}

/** Stores a draft modelled on one of the demo inspector's inspections, and opens it. */
async function openDraft({ demo, navigateTo }, overrides) {
  const inspection = await readRow("inspections", demo.ids.inspections.moldDraft);
  const id = randomUUID();
  const draft = {
    id,
    status: "draft",
    completedAt: null,
    templateVersion: 1,
    answers: {},
    activeOrderCount: 0,
  };
  await writeRows("inspections", [
    { ...inspection, ...draft, licenseIds: [], licenses: [], ...overrides },
  ]);
  await navigateTo("Inspection", { inspectionId: id });
  return id;
}

async function captureUnsavedRow(phone, inspectionId) {
  await phone.pressButton("Add reading");
  await phone.typeText("Location", "Room 104");
  await phone.restartOffline();
  await phone.waitForText("Recent inspections");
  await phone.navigateTo("Inspection", { inspectionId });
  await phone.captureScreen("row-unsaved", { visibleText: "Add reading" });
  await phone.pressButton("Complete");
  await phone.waitForButton("Complete anyway");
  await phone.captureScreen("row-unsaved-confirm");
}

async function captureMoldForm(phone) {
  const {
    captureScreen,
    pressButton,
    pressOption,
    scrollToText,
    selectOption,
    typeText,
    waitForText,
  } = phone;
  await phone.navigateTo("Inspection", { inspectionId: phone.demo.ids.inspections.moldDraft });
  await scrollToText("Conditions");
  await captureScreen("mold-draft");
  await pressButton("Back");
  const inspectionId = await openDraft(phone, { specialty: "mold" });
  await waitForText("Scope");
  await captureScreen("mold-empty");
  await typeText("Client", "Springfield Public Schools");
  await selectOption("Assessment type", "Initial");
  await selectOption("Weather", "Cloudy");
  await typeText("Temperature", "75");
  await typeText("Humidity", "60");
  await pressOption("Water intrusion?", "No");
  await pressOption("Visible growth?", "Yes");
  await waitForText("7 of 9 required · Saved");
  await scrollToText("Conditions");
  await captureScreen("mold-conditions");
  await pressButton("Complete");
  await waitForText("Enter the area affected");
  await captureScreen("mold-errors");
  await pressOption("Visible growth?", "No");
  await captureUnsavedRow(phone, inspectionId);
  await pressButton("Complete anyway");
  await waitForText("Reopen");
  await captureScreen("mold-completed");
}

async function captureLeadForm(phone) {
  const { captureScreen, pressButton, pressText, scrollToText, typeText, waitForText } = phone;
  const answers = {
    activity: "Risk assessment",
    xrfUsed: true,
    xrfSerialNumber: "PB-20417",
    calibrationBefore: 1,
    calibrationAfter: 1.1,
    xrfReadings: buildXrfReadings(200),
  };
  await openDraft(phone, { specialty: "lead", answers });
  await pressButton("Complete");
  await waitForText("License required");
  await captureScreen("lead-license-required");
  await scrollToText("XRF readings");
  await captureScreen("lead-readings");
  await pressButton("Show all 200");
  await waitForText(/^200 entries/);
  await captureScreen("row-list");
  await typeText("Search", "garage");
  await captureScreen("row-list-no-match");
  await typeText("Search", "kitchen sill");
  await pressText(/^Kitchen/);
  await waitForText("Save & next");
  await captureScreen("row-editor");
  await pressButton("Close");
  await pressButton("Add reading");
  await pressButton("Save & next");
  await captureScreen("row-editor-errors");
}

async function captureOtherForms(phone) {
  const { captureScreen, pressButton, pressText, scrollToText, waitForText } = phone;
  const readings = ["Reception", "Exam room 2", "Open office by the copier"].map(
    (location, index) => ({
      rowId: randomUUID(),
      location,
      temperature: 71 + index,
      humidity: 38 + index,
      co2: 760 + 240 * index,
      co: 0,
    }),
  );
  const ventilation = {
    ventilationMeasured: true,
    outdoorCo2: 420,
    returnCo2: 420,
    supplyCo2: 780,
  };
  const complaint = { reason: "Complaint", symptoms: ["Headache", "Fatigue"] };
  await openDraft(phone, {
    specialty: "indoor_air",
    answers: { ...complaint, ...ventilation, readings },
  });
  await waitForText("Reported symptoms");
  await captureScreen("indoor-air");
  await scrollToText("Room readings");
  await captureScreen("indoor-air-readings");
  await scrollToText("Ventilation");
  await captureScreen("indoor-air-division-by-zero");
  await pressText("Exam room 2");
  await waitForText("Save & next");
  await captureScreen("indoor-air-reading");
  await pressButton("Close");

  await openDraft(phone, {
    specialty: "asbestos",
    answers: { surveyType: "Clearance", yearBuilt: 1962 },
  });
  await scrollToText("Building");
  await captureScreen("asbestos");

  const exposure = {
    concentration1: 150,
    duration1: 2,
    concentration2: 75,
    duration2: 2,
    concentrationUnit: "ppm",
  };
  await openDraft(phone, {
    specialty: "other",
    answers: { assessmentType: "Worker exposure", ...exposure },
  });
  await scrollToText("Concentration unit");
  await captureScreen("other-exposure", { visibleText: "8-hour TWA" });

  await openDraft(phone, { specialty: "mold", templateVersion: 9 });
  await waitForText("Sync now");
  await captureScreen("template-not-downloaded");

  await writeRows("templates", [buildLongTemplate(phone.demo.users.inspector.member.orgId)]);
  await pressButton("Complete");
  const errorElement = await phone.page.getByText("Enter the point 450").elementHandle();
  await phone.page.waitForFunction(
    (element) => element.getBoundingClientRect().top < innerHeight / 2,
    errorElement,
  );
  await captureScreen("long-form-error");
}

async function captureFailedSave(phone) {
  const { page, captureScreen, typeText, waitForText } = phone;
  await openDraft(phone, { specialty: "mold" });
  await waitForText("Scope");
  await page.evaluate(() => {
    window.preview.services.storage.setItem = () => Promise.reject(new Error("The disk is full"));
  });
  await typeText("Client", "Springfield Public Schools");
  await waitForText("Retry");
  await captureScreen("save-failed");
}

async function captureColleagueForm(phone) {
  const { captureScreen, pressText, waitForText } = phone;
  const moistureReadings = [
    {
      rowId: randomUUID(),
      location: "Room 104",
      material: "Drywall",
      moisture: 28,
      surfaceTemperature: 62,
    },
  ];
  const answers = {
    client: "Springfield Public Schools",
    assessmentType: "Initial",
    occupied: true,
    temperature: 75,
    humidity: 60,
    moistureReadings,
  };
  await openDraft(phone, { specialty: "mold", answers });
  await waitForText("Scope");
  await captureScreen("colleague");
  await pressText("Room 104");
  await waitForText("Reading 1");
  await captureScreen("colleague-row");
}

async function captureTemplateEditor(phone) {
  const {
    page,
    captureScreen,
    navigateTo,
    pressButton,
    pressOption,
    pressText,
    setOnline,
    typeText,
    waitForText,
  } = phone;
  await navigateTo("Templates");
  await pressText("Mold");
  const source = await page.getByLabel("Template JSON").inputValue();
  await captureScreen("template-editor");
  await typeText("Template JSON", source.replace('"key": "humidity"', '"key": "temperature"'));
  await pressOption("View", "Preview");
  await captureScreen("template-problems");
  await pressText(/Duplicate key/);
  await captureScreen("template-editor-error");
  await typeText("Template JSON", source.replace("Musty odor?", "Musty or earthy odor?"));
  await pressOption("View", "Preview");
  await captureScreen("template-preview");
  await pressButton("Add reading");
  await captureScreen("template-preview-row");
  await pressButton("Close sheet");
  await pressButton(/^Publish version/);
  await captureScreen("template-publish");
  await pressButton("Publish");
  await waitForText(/^Version 2\s·/);
  await pressText("Lead");
  await typeText("Template JSON", '{\n  "fields": [\n    { “key”: "room" }\n  ]\n}');
  await setOnline(false);
  await waitForText("1 problem");
  await captureScreen("template-editor-offline");
  await pressButton("Back");
  await captureScreen("templates");
}

export const scenes = [
  { name: "mold-form", role: "inspector", run: captureMoldForm },
  { name: "lead-form", role: "inspector", run: captureLeadForm },
  { name: "other-forms", role: "inspector", run: captureOtherForms },
  { name: "failed-form-save", role: "inspector", run: captureFailedSave },
  { name: "colleague-form", role: "admin", run: captureColleagueForm },
  { name: "template-editor", role: "admin", run: captureTemplateEditor },
];
