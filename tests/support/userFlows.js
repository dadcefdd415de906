import { randomUUID } from "node:crypto";
import { act, screen, within } from "@testing-library/react-native";

import { buildPdfBytes } from "./fileContents";
import {
  pickDate,
  pressButton,
  pressByRole,
  pressOption,
  pressText,
  selectOption,
  typeText,
} from "./interactions";
import { signOrder } from "./orderScreens";
import { createEmailAddress } from "./organization";
import { renderApp, waitUntilSynced } from "./renderApp";

// Each function does one step of a user's job by taps alone, from the screen that is open.

export function setOnline(device, isOnline) {
  return act(async () => device.setOnline(isOnline));
}

export async function openDrawerScreen(title) {
  await pressButton("Open menu");
  await pressButton(title);
}

/** A tab's name ends with its row count when it has rows. */
export function openTab(title) {
  return pressByRole("tab", new RegExp(`^${title}`));
}

/** Submits the account form, and resolves to `email`. */
export async function submitNewAccount(email = createEmailAddress()) {
  await pressButton("Create an account");
  await typeText("Email", email);
  await typeText("Password", "correct horse");
  await pressButton("Create account");
  return email;
}

/** Starts the app on a new device, creates an account and resolves to that device. */
export async function createAccount() {
  const { device } = await renderApp();
  await submitNewAccount();
  return device;
}

export async function submitInviteCode(displayName, inviteCode) {
  await pressButton(/Enter an invite code/);
  await typeText("Your name", displayName);
  await typeText("Invite code", inviteCode);
  await pressButton("Join organization");
}

export async function createOrganization({ adminName, organizationName }) {
  await pressButton(/Create an organization/);
  await typeText("Your name", adminName);
  await typeText("Organization name", organizationName);
  await pressButton("Create organization");
  await waitUntilSynced();
}

/** Answers every required field of the mold form but "Visible growth?". */
export async function answerMoldConditions() {
  await typeText("Client", "Alder School District");
  await selectOption("Assessment type", "Initial");
  await selectOption("Weather", "Clear");
  await typeText("Temperature", "75");
  await typeText("Humidity", "60");
  await pressOption("Water intrusion?", "No");
}

/** `startTime` and `stopTime` are local `HH:mm`. */
export async function enterPumpRun({ flowRate, startTime, stopTime }) {
  await typeText("Flow rate", flowRate);
  await pickDate("Start", `2027-01-08T${startTime}`);
  await pickDate("Stop", `2027-01-08T${stopTime}`);
}

/** Orders the open inspection's three air samples, and resolves to the number on the label. */
export async function orderThreeSporeTraps() {
  await openTab("Orders");
  await pressButton("New order");
  await pressButton("Set analysis for all");
  await pressText("Spore trap, ASTM D7391");
  await signOrder();
  await pressButton("Submit 3 samples");
  await screen.findByRole("heading", { name: "Label" });
  return screen.getAllByText(/^[A-Z]+-\d{6}-\w{4}$/)[0].props.children;
}

export async function markOrderReceived(conditionNote) {
  await pressButton("Mark received");
  await typeText("Condition note", conditionNote);
  await pressButton("Confirm receipt");
  await screen.findByRole("button", { name: "Mark in analysis" });
}

/** Posts one of `values` for each sample, and resolves to the bytes of the attached, unique PDF. */
export async function postResultsWithPdf(device, values) {
  const pdfBytes = buildPdfBytes({ content: randomUUID() });
  await pressButton("Enter results");
  for (const [index, value] of values.entries()) {
    await typeText(new RegExp(`^Result for .*-0${index + 1}$`), value);
  }
  await pressButton("Review");
  device.documentPicker.setNextFile({ name: "report.pdf", content: pdfBytes });
  await pressButton("Lab report");
  await screen.findByText("report.pdf");
  await pressButton("Post results");
  await screen.findByRole("button", { name: "Amend results" });
  return pdfBytes;
}

/** Opens the lab report, and resolves to the bytes of the file that the PDF view shows. */
export async function readLabReport(device) {
  await pressText("Lab report");
  const pdfView = await screen.findByTestId("pdf-view");
  return device.files.readBytes(pdfView.props.uri);
}

export async function findInTimeline(text) {
  return within(await screen.findByLabelText("Order timeline")).findByText(text);
}
