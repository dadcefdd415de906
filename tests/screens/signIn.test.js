import { act, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { formatAccessCode } from "../../domain/accounts";
import { SESSION_KEY } from "../../sync/sessionStorage";
import { pressButton, typeText } from "../support/interactions";
import {
  addMember,
  callAs,
  createTestOrganization,
  createTestUser,
  findRows,
  readRow,
} from "../support/organization";
import { renderApp, restartApp, waitUntilSynced } from "../support/renderApp";
import { setOnline, submitInviteCode, submitNewAccount } from "../support/userFlows";

let team;

beforeAll(async () => {
  team = await createTestOrganization();
});

async function submitSignIn({ email, password }) {
  await typeText("Email", email);
  await typeText("Password", password);
  await pressButton("Sign in");
}

async function createInviteCode(fields) {
  const payload = {
    inviteId: randomUUID(),
    inviteeName: "Sam Lee",
    role: "inspector",
    labId: null,
  };
  const { code } = await callAs(team.admin, "createInvite", { ...payload, ...fields });
  return formatAccessCode(code);
}

describe("sign-in", () => {
  test("opens Home for an email typed with capitals and a trailing space", async () => {
    const { email, password } = team.inspector;
    await renderApp();

    await submitSignIn({ email: `${email.toUpperCase()} `, password });

    await waitUntilSynced();
    expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  });

  test("shows an incorrect password at its field and keeps the email", async () => {
    const { email } = team.inspector;
    await renderApp();

    await submitSignIn({ email, password: "wrong-password" });

    expect(await screen.findByText("Wrong email or password")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
  });

  test("reports that the server cannot be reached while offline", async () => {
    const { device } = await renderApp();
    device.setOnline(false);

    await submitSignIn(team.inspector);

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  });

  test("sends a password reset to the email typed for sign-in", async () => {
    const { email } = team.inspector;
    const { device } = await renderApp();
    const sendPasswordReset = jest.spyOn(device.services.auth, "sendPasswordReset");
    await typeText("Email", email);

    await pressButton("Forgot password?");
    await pressButton("Send reset link");

    expect(await screen.findByText("Check your email")).toBeOnTheScreen();
    expect(sendPasswordReset).toHaveBeenCalledWith(email);
  });

  test("signs in on a second device with a code from Profile", async () => {
    await renderApp({ user: team.labStaff, route: "Profile" });
    await pressButton(/Sign in on another device/);
    await pressButton("Create a code");
    const code = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;

    await renderApp();
    await pressButton("Use a sign-in code");
    await typeText("Sign-in code", code.toLowerCase());
    await pressButton("Sign in");

    expect(await screen.findByRole("heading", { name: "Lab inbox" })).toBeOnTheScreen();
  });
});

describe("onboarding", () => {
  test("makes a new user the admin of an organization with the suggested prefix", async () => {
    await renderApp();
    const email = await submitNewAccount();

    await pressButton(/Create an organization/);
    await typeText("Your name", "Sam Lee");
    await typeText("Organization name", "Blue Ridge Testing");
    await pressButton("Create organization");

    await waitUntilSynced();
    const [member] = await findRows("members", { email });
    expect(member).toMatchObject({ role: "admin", displayName: "Sam Lee" });
    expect(await readRow("organizations", member.orgId)).toMatchObject({
      orderNumberPrefix: "BRT",
    });
  });

  test("shows an email that already has an account at its field", async () => {
    await renderApp();

    await submitNewAccount(team.admin.email);

    expect(await screen.findByText(/This email already has an account/)).toBeOnTheScreen();
  });

  test("joins as lab staff when the whole invitation is pasted", async () => {
    const code = await createInviteCode({ role: "lab", labId: team.lab.id });
    await renderApp();
    await submitNewAccount();

    await submitInviteCode(
      "Sam Lee",
      `Join Northgate Environmental on Labbound. ${code} Works once.`,
    );

    expect(await screen.findByRole("heading", { name: "Lab inbox" })).toBeOnTheScreen();
  });

  test("shows a used invite at its field and keeps the name", async () => {
    const code = await createInviteCode();
    await callAs(await createTestUser(), "redeemInvite", { code, displayName: "Alex Kim" });
    await renderApp();
    await submitNewAccount();

    await submitInviteCode("Sam Lee", code);

    expect(await screen.findByText(/This code was already used/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam Lee");
  });
});

describe("stored session", () => {
  test("restarts on Home while offline", async () => {
    const { device } = await renderApp({ user: team.inspector });
    await setOnline(device, false);

    await restartApp();

    expect(await screen.findByRole("heading", { name: "Home" })).toBeOnTheScreen();
    expect(await screen.findByText("Offline")).toBeOnTheScreen();
  });

  test("asks for the password from a banner when the Auth session ends", async () => {
    const { device } = await renderApp({ user: team.inspector });
    await act(() => device.services.auth.signOut());

    await pressButton("Sign in again");
    await typeText("Password", team.inspector.password);
    await pressButton("Sign in");

    expect(await screen.findByRole("heading", { name: "Home" })).toBeOnTheScreen();
    expect(screen.queryByText("Your sign-in expired")).toBeNull();
  });

  test("offers Retry when storage cannot be read", async () => {
    const { device } = await renderApp({ user: team.inspector });
    device.storage.failReadsOf(SESSION_KEY);
    await restartApp();
    expect(await screen.findByText("Couldn't open your records")).toBeOnTheScreen();

    device.storage.clearFaults();
    await pressButton("Retry");

    expect(await screen.findByRole("heading", { name: "Home" })).toBeOnTheScreen();
  });

  test("replaces the app with an explanation when the member is deactivated", async () => {
    const user = await addMember(team.orgId);
    await renderApp({ user });

    const changes = { memberId: user.uid, role: "inspector", labId: null, isActive: false };
    await act(() => callAs(team.admin, "updateMember", changes));

    expect(await screen.findByText("Your account is deactivated")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Open menu" })).toBeNull();
  });
});
