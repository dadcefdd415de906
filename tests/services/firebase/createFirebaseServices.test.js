import { getUserMessage } from "../../../domain/errors";
import { translateCallableError } from "../../../services/firebase/errors";
import { createTestDevice } from "../../support/device";
import { createTestOrganization } from "../../support/organization";

let organization;
let inspector;
let device;

beforeAll(async () => {
  ({ organization, inspector } = await createTestOrganization({ hasLab: false }));
});

beforeEach(async () => {
  device = await createTestDevice();
});

function signIn() {
  return device.services.auth.signIn(inspector.email, inspector.password);
}

function fetchOrganization() {
  return device.services.remoteDatabase.fetchRows({
    table: "organizations",
    documentId: organization.id,
  });
}

describe("auth", () => {
  test("resolves a sign-in to the uid and email", async () => {
    expect(await signIn()).toEqual({ uid: inspector.uid, email: inspector.email });
  });

  test("reports an incorrect password at the password field", async () => {
    const request = device.services.auth.signIn(inspector.email, "not-the-password");

    await expect(request).rejects.toMatchObject({
      fieldErrors: { password: "Wrong email or password" },
    });
  });

  test("reports an unknown email like an incorrect password", async () => {
    const request = device.services.auth.signIn("nobody@test.example", "any-password");

    await expect(request).rejects.toMatchObject({
      fieldErrors: { password: "Wrong email or password" },
    });
  });

  test("reports an email that already has an account at the email field", async () => {
    const request = device.services.auth.createAccount(inspector.email, "another-password");

    await expect(request).rejects.toMatchObject({
      fieldErrors: { email: "This email already has an account. Sign in instead." },
    });
  });

  test("accepts a password reset for an unknown email", async () => {
    await expect(
      device.services.auth.sendPasswordReset("nobody@test.example"),
    ).resolves.toBeUndefined();
  });

  test("reports that the server is unreachable when signing in offline", async () => {
    device.setOnline(false);

    expect(await signIn().catch(getUserMessage)).toBe("Can't reach the server, try again");
  });

  test("restores the session after an offline restart", async () => {
    await signIn();
    device.setOnline(false);

    await device.restartServices();

    const user = await new Promise((resolve) => device.services.auth.subscribe(resolve));
    expect(user.uid).toBe(inspector.uid);
  });

  test("rejects getIdToken as unauthenticated when signed out", async () => {
    await expect(device.services.auth.getIdToken()).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });
});

describe("callFunction", () => {
  beforeEach(signIn);

  test("resolves to the response", async () => {
    const response = await device.services.callFunction("getMembership");

    expect(response.member.id).toBe(inspector.uid);
  });

  test("reaches a callable at its own URL", async () => {
    const { services } = await createTestDevice({ usesCallableRouter: false });
    await services.auth.signIn(inspector.email, inspector.password);

    const response = await services.callFunction("getMembership");

    expect(response.member.id).toBe(inspector.uid);
  });

  test("carries the code and reason of a rejection", async () => {
    await expect(device.services.callFunction("listInvites")).rejects.toMatchObject({
      name: "AppError",
      code: "permission-denied",
      reason: expect.any(String),
    });
  });

  test("carries the field errors of a rejection", async () => {
    const request = device.services.callFunction("issueCustomToken", { code: "" });

    await expect(request).rejects.toMatchObject({ fieldErrors: { code: expect.any(String) } });
  });

  test("rejects as unavailable, with no reason, when offline", async () => {
    device.setOnline(false);

    await expect(device.services.callFunction("getMembership")).rejects.toMatchObject({
      code: "unavailable",
      reason: null,
    });
  });
});

test("does not report a crashed function as a connection failure", () => {
  const error = translateCallableError("saveLab", {
    code: "functions/internal",
    message: "INTERNAL [500]",
  });

  expect(error.code).toBe("internal");
});

describe("remoteDatabase", () => {
  beforeEach(signIn);

  test("rejects a read as unavailable when offline", async () => {
    device.setOnline(false);

    await expect(fetchOrganization()).rejects.toMatchObject({ code: "unavailable" });
  });

  test("reads again after the connection returns", async () => {
    await fetchOrganization();
    device.setOnline(false);

    device.setOnline(true);
    await device.services.remoteDatabase.resetConnection();

    expect(await fetchOrganization()).toMatchObject({ rows: [{ name: organization.name }] });
  });
});
