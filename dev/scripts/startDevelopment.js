import { ROLE_LABELS } from "../../domain/accounts";
import { EMULATOR_PORTS } from "../emulatorSettings";
import { seedDemoOrganization } from "../seed/seedDemoOrganization";
import { EMULATOR_LOG_PATH, startEmulators } from "./emulators";
import {
  PHONE_METRO_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  startPhoneServer,
  startPreviewServer,
} from "./metro";
import { assertPortFree } from "./prerequisites";
import { runScript, waitForExit } from "./processes";

function formatLogin({ email, password, member }) {
  return `  ${ROLE_LABELS[member.role].padEnd(11)}${email.padEnd(36)}${password}`;
}

function printSummary(users) {
  const { auth, firestore, functions } = EMULATOR_PORTS;
  console.log(`
Labbound is running. Press Ctrl-C to stop it.

  Browser preview  ${PREVIEW_URL}
  A second device  http://127.0.0.1:${PREVIEW_PORT}
  Phone            Open a development build on this network (Metro, port ${PHONE_METRO_PORT})
  Emulators        Auth ${auth}, Firestore ${firestore}, Functions ${functions} (${EMULATOR_LOG_PATH})

Test logins

${Object.values(users).map(formatLogin).join("\n")}
`);
}

runScript(async () => {
  await assertPortFree(PHONE_METRO_PORT, "Metro");
  await assertPortFree(PREVIEW_PORT, "the browser preview");
  // This configuration binds the emulators to every interface, so that a phone can reach them.
  const emulators = await startEmulators({ configPath: "firebase.dev.json" });

  console.log("Creating the demo organization...");
  const [{ users }, previewServer] = await Promise.all([
    seedDemoOrganization({ emailDomain: "northgate.example" }),
    startPreviewServer(),
  ]);
  printSummary(users);

  await Promise.race([emulators, previewServer, startPhoneServer()].map(waitForExit));
});
