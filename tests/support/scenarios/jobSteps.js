import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../device";
import { getDocumentText } from "../exportContext";
import { pressButton, pressByRole, pressOption, pressText } from "../interactions";
import { signOrder } from "../orderScreens";
import { createTestOrganization, findRows } from "../organization";
import { renderApp } from "../renderApp";
import { addLicense, addSite } from "../server/records";
import { openDrawerScreen } from "../userFlows";

// Reference limits depend on the collection date, so every job uses this local date.
const JOB_DATE = "2027-01-08";

/** Sets the inspector's clock to the local `HH:mm` on the day of the job. */
export function setJobTime(job, time) {
  job.inspectorDevice.setTime(`${JOB_DATE}T${time}`);
}

/** Signs an inspector in and starts an inspection. Resolves to the `job` that other steps take. */
export async function startJob({ specialtyLabel, siteName, licenseKind }) {
  const team = await createTestOrganization();
  await addSite(team.inspector, { name: siteName });
  await addLicense(team.inspector, { kind: licenseKind });
  const job = { ...team, inspectorDevice: await createTestDevice() };
  setJobTime(job, "08:00");
  await renderApp({ user: team.inspector, device: job.inspectorDevice });

  await pressButton("New inspection");
  await pressButton("Site");
  await pressText(siteName);
  await pressOption("Specialty", specialtyLabel);
  await pressByRole("checkbox", new RegExp(licenseKind));
  await pressButton("Start inspection");
  await screen.findByText("Complete");
  return job;
}

export async function completeForm() {
  await pressText("Complete");
  await screen.findByText("Report");
}

export async function signAndSubmit(sampleCount) {
  await signOrder();
  await pressText(`Submit ${sampleCount} samples`);
}

/** Resolves to the job's order once the server has it. */
export async function findSubmittedOrder(job) {
  await screen.findByText("The lab has this order and is waiting for the samples.");
  const orders = await findRows("orders", { orgId: job.orgId });
  expect(orders).toMatchObject([{ status: "submitted" }]);
  return orders[0];
}

/** Resolves to the number of controls that `runSteps` presses. The signature pad is excluded. */
export async function countTaps(runSteps) {
  const { press } = fireEvent;
  let tapCount = 0;
  const pressSpy = jest.spyOn(fireEvent, "press").mockImplementation((element) => {
    tapCount += element.props.testID === "signature-pad" ? 0 : 1;
    return press(element);
  });
  await runSteps();
  pressSpy.mockRestore();
  return tapCount;
}

/** Returns to the inspector's device and opens the order once it leads with `summaryText`. */
export async function openResults(job, summaryText) {
  await renderApp({ device: job.inspectorDevice });
  await openDrawerScreen("Orders");
  await pressText(/^NGE-/);
  await screen.findByText(summaryText);
}

function collectText(node) {
  if (typeof node === "string") {
    return [node];
  }
  return node.children.flatMap(collectText);
}

/** Returns the text of the mounted screens in reading order, without the glyphs of icons. */
export function getScreenText() {
  return collectText(screen.root)
    .join(" ")
    .replace(/[\s\p{Private_Use}]+/gu, " ");
}

export function waitForScreenText(expectedText) {
  return waitFor(() => expect(getScreenText()).toContain(expectedText));
}

/** Creates the report from the Report screen, and resolves to the text that the client reads. */
export async function createReport(job) {
  await pressText("Create report");
  await screen.findByTestId("pdf-view");
  const [{ html }] = job.inspectorDevice.printer.createPdf.mock.lastCall;
  return getDocumentText(html);
}
