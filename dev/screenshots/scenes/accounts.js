import { randomUUID } from "node:crypto";

import { callAs, createAuthUser, createMemberAccount } from "../../emulatorAdmin";

const PASSWORD = "screenshot-password";
const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh";

function createEmail() {
  return `sam.${randomUUID().slice(0, 6)}@blueridge.example`;
}

async function captureSignIn({
  demo,
  captureScreen,
  disableToastTimeout,
  pressButton,
  typeText,
  waitForText,
  setOnline,
}) {
  await captureScreen("sign-in");
  await typeText("Email", demo.users.inspector.email);
  await typeText("Password", "wrong-password");
  await pressButton("Sign in");
  await waitForText("Wrong email or password");
  await captureScreen("sign-in-wrong-password");
  await pressButton("Forgot password?");
  await captureScreen("password-reset");
  await pressButton("Send reset link");
  await waitForText("Check your email");
  await captureScreen("password-reset-sent");
  await pressButton("Done");
  await pressButton("Use a sign-in code");
  await typeText("Sign-in code", "7K3M-9Q0D");
  await pressButton("Sign in");
  await captureScreen("code-sign-in-error");
  await pressButton("Back");
  await pressButton("Create an account");
  await captureScreen("create-account");
  await pressButton("Back");
  await setOnline(false);
  await typeText("Password", PASSWORD);
  await disableToastTimeout();
  await pressButton("Sign in");
  await waitForText("Can't reach the server, try again");
  await captureScreen("sign-in-offline", { hasToast: true });
}

async function captureNewOrganization(phone) {
  const { captureScreen, navigateTo, pressButton, pressText, typeText, waitForText } = phone;
  await phone.signIn(await createAuthUser(createEmail(), PASSWORD));
  await waitForText("Welcome");
  await captureScreen("welcome");
  await pressText("Enter an invite code");
  await captureScreen("join-organization");
  await pressButton("Back");
  await pressText("Create an organization");
  await typeText("Your name", "Sam Lee");
  await typeText("Organization name", "Blue Ridge Environmental");
  await captureScreen("create-organization");
  await typeText("Your name", LONG_NAME);
  await typeText("Organization name", "Blue Ridge Environmental Testing and Industrial Hygiene");
  await pressButton("Create organization");
  await phone.waitUntilSynced();
  await phone.setPermission("notifications", "undetermined");
  for (const route of ["Admin", "Labs", "Licenses", "Profile", "Notifications"]) {
    await navigateTo(route);
    await captureScreen(`${route.toLowerCase()}-empty`);
  }
}

async function captureMembers(phone) {
  const { demo, captureScreen, navigateTo, pressButton, pressOption, typeText, waitForText } =
    phone;
  await navigateTo("Admin");
  await captureScreen("admin");
  await navigateTo("OrganizationEditor");
  await captureScreen("organization-editor");
  await navigateTo("InviteEditor");
  await typeText("Their name", "Sam Lee");
  await pressOption("Role", "Lab staff");
  await pressButton("Create invite code");
  await captureScreen("invite-editor-error");
  await pressButton("Lab");
  await captureScreen("invite-lab-picker");
  await phone.pressText("Brookfield Analytical");
  await pressButton("Create invite code");
  await waitForText("Invite ready");
  await captureScreen("invite-code");
  await navigateTo("Members");
  await waitForText("Open invites");
  await captureScreen("members");
  await navigateTo("MemberEditor", { memberId: demo.users.inspector.uid });
  await captureScreen("member-editor");
  await pressButton("Deactivate member");
  await captureScreen("member-deactivation");
  await pressButton("Deactivate");
  await waitForText("Deactivated");
  await phone.pressText("Dana Reyes");
  await captureScreen("member-deactivated");
  await pressButton("Back");
  await phone.setOnline(false);
  await typeText("Search", "zzz");
  await captureScreen("members-offline-no-match");
}

async function captureLabsAndLicenses({
  captureScreen,
  navigateTo,
  pressButton,
  pressText,
  scrollToText,
}) {
  await navigateTo("Licenses");
  await captureScreen("licenses");
  await pressButton("Add license");
  await pressButton("Save license");
  await captureScreen("license-editor-errors");
  await navigateTo("Labs");
  await captureScreen("labs");
  await pressText("Brookfield Analytical");
  await pressButton("Archive lab");
  await pressButton("Archive");
  await captureScreen("labs-archived");
  await pressText("Brookfield Analytical");
  await captureScreen("lab-editor-archived");
  await pressButton("Restore");
  await pressButton("Add a lab");
  await captureScreen("lab-editor");
  await pressText("Mold");
  await scrollToText("Analyses");
  await captureScreen("lab-analyses");
  await pressText("Direct examination");
  await captureScreen("analysis-editor");
  await pressButton("Close sheet");
  await pressButton("Remove all Mold analyses");
  await pressButton("Add analysis");
  await captureScreen("analysis-picker");
}

async function captureProfile(phone) {
  const { page, demo, captureScreen, navigateTo, pressButton, typeText, waitForText } = phone;
  await navigateTo("Notifications");
  await captureScreen("notifications");
  await phone.setPermission("notifications", "denied");
  await captureScreen("notifications-denied");
  await navigateTo("Profile");
  await captureScreen("profile");
  await navigateTo("LicenseEditor", { memberId: demo.users.admin.uid });
  await captureScreen("admin-guard");
  await pressButton("Back");
  await navigateTo("SignInCode");
  await captureScreen("sign-in-code-intro");
  await pressButton("Create a code");
  await waitForText("Your sign-in code");
  await captureScreen("sign-in-code");
  await navigateTo("Inspection", {
    inspectionId: demo.ids.inspections.moldDraft,
    screen: "PhotosTab",
  });
  await navigateTo("LicenseEditor", { licenseId: demo.ids.licenses.expired });
  await captureScreen("license-editor-expired");
  await phone.setOnline(false);
  await typeText("License number", "RA-1042");
  await pressButton("Save license");
  await navigateTo("OfflineData");
  await waitForText("Photos and files");
  await captureScreen("offline-data");
  await navigateTo("DeleteAccount");
  await captureScreen("delete-account-unsent");
  await navigateTo("Profile");
  await pressButton("Sign out");
  await captureScreen("sign-out-unsent");
  await pressButton("Stay signed in");
  await page.evaluate(() => window.preview.services.auth.signOut());
  await navigateTo("Home");
  await captureScreen("sign-in-banner");
  await pressButton("Sign in again");
  await captureScreen("sign-in-again");
}

async function captureBlockedAccess({
  page,
  demo,
  captureScreen,
  signIn,
  pressButton,
  waitForText,
  waitUntilSynced,
}) {
  const { admin } = demo.users;
  const fields = { orgId: admin.member.orgId, role: "inspector", displayName: LONG_NAME };
  const user = await createMemberAccount({ email: createEmail(), password: PASSWORD, ...fields });
  await page.evaluate(() => {
    const { storage } = window.preview.services;
    const { getAllKeys } = storage;
    storage.getAllKeys = async () => {
      storage.getAllKeys = getAllKeys;
      throw new Error("Injected storage failure");
    };
    window.preview.services.reportError = () => {};
  });
  await signIn(user);
  await waitForText("Couldn't open your records");
  await captureScreen("session-failed");
  await pressButton("Retry");
  await waitUntilSynced();
  await callAs(admin, "updateMember", {
    memberId: user.uid,
    role: "inspector",
    labId: null,
    isActive: false,
  });
  await waitForText("Your account is deactivated");
  await captureScreen("deactivated");
  await callAs(user, "deleteAccount", {});
  await waitForText("This account was deleted");
  await captureScreen("account-deleted");
}

async function captureLabProfile({ captureScreen, navigateTo }) {
  await navigateTo("Profile");
  await captureScreen("profile-lab-staff");
  await navigateTo("DeleteAccount");
  await captureScreen("delete-account");
}

export const scenes = [
  { name: "sign-in", role: null, run: captureSignIn },
  { name: "new-organization", role: null, run: captureNewOrganization },
  { name: "members", role: "admin", run: captureMembers },
  { name: "labs", role: "admin", run: captureLabsAndLicenses },
  { name: "profile", role: "inspector", run: captureProfile },
  { name: "lab-profile", role: "labStaff", run: captureLabProfile },
  { name: "blocked-access", role: null, run: captureBlockedAccess },
];
