import { randomUUID } from "node:crypto";

import { callAs, createAuthUser, createMemberAccount } from "../../emulatorAdmin";

const PASSWORD = "screenshot-password";
const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh";

function createEmail() {
  return `sam.${randomUUID().slice(0, 6)}@blueridge.example`;
}

async function captureSignIn({ demo, capture, pressButton, typeText, waitForText, setOnline }) {
  await capture("sign-in");
  await typeText("Email", demo.users.inspector.email);
  await typeText("Password", "wrong-password");
  await pressButton("Sign in");
  await waitForText("Wrong email or password");
  await capture("sign-in-wrong-password");
  await pressButton("Forgot password?");
  await capture("password-reset");
  await pressButton("Send reset link");
  await waitForText("Check your email");
  await capture("password-reset-sent");
  await pressButton("Done");
  await pressButton("Use a sign-in code");
  await typeText("Sign-in code", "7K3M-9Q0D");
  await pressButton("Sign in");
  await capture("code-sign-in-error");
  await pressButton("Back");
  await pressButton("Create an account");
  await capture("create-account");
  await pressButton("Back");
  await setOnline(false);
  await typeText("Password", PASSWORD);
  await pressButton("Sign in");
  await waitForText("Can't reach the server, try again");
  await capture("sign-in-offline");
}

async function captureNewOrganization(scene) {
  const { capture, navigateTo, pressButton, pressText, typeText, waitForText } = scene;
  await scene.signIn(await createAuthUser(createEmail(), PASSWORD));
  await waitForText("Welcome");
  await capture("welcome");
  await pressText("Enter an invite code");
  await capture("join-organization");
  await pressButton("Back");
  await pressText("Create an organization");
  await typeText("Your name", LONG_NAME);
  await typeText("Organization name", "Blue Ridge Environmental Testing and Industrial Hygiene");
  await capture("create-organization");
  await pressButton("Create organization");
  await scene.waitUntilSynced();
  await scene.setPermission("notifications", "undetermined");
  for (const route of ["Admin", "Labs", "Licenses", "Profile", "Notifications"]) {
    await navigateTo(route);
    await capture(`${route.toLowerCase()}-empty`);
  }
}

async function captureMembers(scene) {
  const { demo, capture, navigateTo, pressButton, pressOption, typeText, waitForText } = scene;
  await navigateTo("Admin");
  await capture("admin");
  await navigateTo("OrganizationEditor");
  await capture("organization-editor");
  await navigateTo("InviteEditor");
  await typeText("Their name", "Sam Lee");
  await pressOption("Role", "Lab staff");
  await pressButton("Create invite code");
  await capture("invite-editor-error");
  await pressButton("Lab");
  await capture("invite-lab-picker");
  await scene.pressText("Brookfield Analytical");
  await pressButton("Create invite code");
  await waitForText("Invite ready");
  await capture("invite-code");
  await navigateTo("Members");
  await waitForText("Open invites");
  await scene.scrollToText("Open invites");
  await capture("members");
  await navigateTo("MemberEditor", { memberId: demo.users.inspector.uid });
  await capture("member-editor");
  await pressButton("Deactivate member");
  await capture("member-deactivation");
  await pressButton("Deactivate");
  await waitForText("Deactivated");
  await scene.pressText("Dana Reyes");
  await capture("member-deactivated");
  await pressButton("Back");
  await scene.setOnline(false);
  await typeText("Search", "zzz");
  await capture("members-offline-no-match");
}

async function captureLabsAndLicenses({
  capture,
  navigateTo,
  pressButton,
  pressText,
  scrollToText,
}) {
  await navigateTo("Licenses");
  await capture("licenses");
  await pressButton("Add license");
  await pressButton("Save license");
  await capture("license-editor-errors");
  await navigateTo("Labs");
  await capture("labs");
  await pressText("Brookfield Analytical");
  await pressButton("Archive lab");
  await pressButton("Archive");
  await capture("labs-archived");
  await pressText("Brookfield Analytical");
  await capture("lab-editor-archived");
  await pressButton("Restore");
  await pressButton("Add a lab");
  await capture("lab-editor");
  await pressText("Mold");
  await scrollToText("Analyses");
  await capture("lab-analyses");
  await pressText("Direct examination");
  await capture("analysis-editor");
  await pressButton("Close sheet");
  await pressButton("Remove all Mold analyses");
  await pressButton("Add analysis");
  await capture("analysis-picker");
}

async function captureProfile(scene) {
  const { page, demo, capture, navigateTo, pressButton, typeText, waitForText } = scene;
  await navigateTo("Notifications");
  await capture("notifications");
  await scene.setPermission("notifications", "denied");
  await capture("notifications-denied");
  await navigateTo("Profile");
  await capture("profile");
  await navigateTo("LicenseEditor", { memberId: demo.users.admin.uid });
  await capture("admin-guard");
  await pressButton("Back");
  await navigateTo("SignInCode");
  await capture("sign-in-code-intro");
  await pressButton("Create a code");
  await waitForText("Your sign-in code");
  await capture("sign-in-code");
  await navigateTo("Inspection", {
    inspectionId: demo.ids.inspections.moldDraft,
    screen: "PhotosTab",
  });
  await navigateTo("LicenseEditor", { licenseId: demo.ids.licenses.expired });
  await capture("license-editor-expired");
  await scene.setOnline(false);
  await typeText("License number", "RA-1042");
  await pressButton("Save license");
  await navigateTo("OfflineData");
  await waitForText("Photos and files");
  await capture("offline-data");
  await navigateTo("DeleteAccount");
  await capture("delete-account-unsent");
  await navigateTo("Profile");
  await pressButton("Sign out");
  await capture("sign-out-unsent");
  await pressButton("Stay signed in");
  await page.evaluate(() => window.preview.services.auth.signOut());
  await navigateTo("Home");
  await capture("sign-in-banner");
  await pressButton("Sign in again");
  await capture("sign-in-again");
}

async function captureBlockedAccess({
  page,
  demo,
  capture,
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
  await capture("session-failed");
  await pressButton("Retry");
  await waitUntilSynced();
  await callAs(admin, "updateMember", {
    memberId: user.uid,
    role: "inspector",
    labId: null,
    isActive: false,
  });
  await waitForText("Your account is deactivated");
  await capture("deactivated");
  await callAs(user, "deleteAccount", {});
  await waitForText("This account was deleted");
  await capture("account-deleted");
}

async function captureLabProfile({ capture, navigateTo }) {
  await navigateTo("Profile");
  await capture("profile-lab-staff");
  await navigateTo("DeleteAccount");
  await capture("delete-account");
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
