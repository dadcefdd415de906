import {
  extractAccessCode,
  formatAccessCode,
  normalizeAccessCode,
  suggestOrderNumberPrefix,
  validateInvite,
  validateInviteRedemption,
  validateMemberUpdate,
  validateNewAccount,
  validateNewOrganization,
  validateOrganizationDetails,
  validateSignIn,
  validateSignInCode,
} from "../../domain/accounts";

describe("access codes", () => {
  test.each(["7K3M-9Q0D-2H1B", " 7k3m 9q0d 2h1b\n", "7K3M–9QOD—2HlB", "7K3M9QoD2HIB"])(
    "normalizes %j",
    (text) => {
      expect(normalizeAccessCode(text)).toBe("7K3M9Q0D2H1B");
    },
  );

  test.each([
    ["Join Blue-Bird-Labs on Labbound. 7K3M-9Q0D-2H1B Works once.", "7K3M-9Q0D-2H1B"],
    ["7k3m-9q", "7k3m-9q"],
  ])("extracts the code from %j", (text, expectedText) => {
    expect(extractAccessCode(text)).toBe(expectedText);
  });

  test("formats a code in groups of four", () => {
    expect(formatAccessCode("7k3m9q0d2h1b")).toBe("7K3M-9Q0D-2H1B");
  });

  test("accepts a code with separators and lower case", () => {
    expect(validateSignInCode({ code: "7k3m-9q0d 2h1b" })).toEqual({});
  });

  test.each(["7K3M-9Q0D-2H1", "7K3M-9Q0D-2H1BB", "7K3M-9Q0D-2H1?"])("rejects %j", (code) => {
    expect(validateSignInCode({ code }).code).toMatch("12 letters and numbers");
  });

  test.each(["", null, 123456789012, ["7K3M9Q0D2H1B"]])("requires a text code, not %j", (code) => {
    expect(validateSignInCode({ code })).toEqual({ code: "Enter the code" });
  });

  test("requires a name to redeem an invite", () => {
    const errors = validateInviteRedemption({ code: "7K3M9Q0D2H1B", displayName: "  " });

    expect(errors).toEqual({ displayName: "Enter your name" });
  });
});

describe("credentials", () => {
  test("requires an email and a password", () => {
    expect(validateSignIn({ email: "", password: "" })).toEqual({
      email: "Enter your email",
      password: "Enter your password",
    });
  });

  test("accepts an email with the trailing space of autocomplete", () => {
    expect(validateSignIn({ email: "Dana.O'Neil+lab@example.com ", password: "x" })).toEqual({});
  });

  test.each(["dana", "dana@example", "dana@example..com", "dana reyes@example.com"])(
    "rejects the email %j",
    (email) => {
      expect(validateSignIn({ email, password: "x" }).email).toMatch("name@company.com");
    },
  );

  test.each([
    ["1234567", { password: "Use at least 8 characters" }],
    ["12345678", {}],
  ])("validates the length of the new password %j", (password, expectedErrors) => {
    expect(validateNewAccount({ email: "dana@example.com", password })).toEqual(expectedErrors);
  });
});

describe("organizations", () => {
  const organization = { displayName: "Dana", name: "Northgate", orderNumberPrefix: "NGE" };

  test.each([
    ["North Gate Environmental, LLC", "NGE"],
    ["Northgate Environmental", "NOR"],
    ["O’Neil Testing", "ONE"],
    ["Écologie", "ECO"],
    ["環境", ""],
  ])("suggests a prefix for %j", (name, expectedPrefix) => {
    expect(suggestOrderNumberPrefix(name)).toBe(expectedPrefix);
  });

  test.each(["NG", " nge ", "NGE12"])("accepts the prefix %j", (orderNumberPrefix) => {
    expect(validateNewOrganization({ ...organization, orderNumberPrefix })).toEqual({});
  });

  test.each(["", "N", "NGE123", "N-G", null])("rejects the prefix %j", (orderNumberPrefix) => {
    expect(validateNewOrganization({ ...organization, orderNumberPrefix })).toEqual({
      orderNumberPrefix: "Use 2 to 5 letters or numbers",
    });
  });

  test.each([
    [200, {}],
    [201, { name: "Use at most 200 characters" }],
  ])("validates a name of %i characters", (length, expectedErrors) => {
    expect(validateOrganizationDetails({ name: "n".repeat(length) })).toEqual(expectedErrors);
  });

  test("accepts empty contact details", () => {
    const details = { name: "Northgate", contactEmail: "", contactPhone: null, address: "" };

    expect(validateOrganizationDetails(details)).toEqual({});
  });

  test("ignores keys that exist on Object.prototype", () => {
    const details = JSON.parse('{ "name": "Northgate", "constructor": 1, "__proto__": 2 }');

    expect(validateOrganizationDetails(details)).toEqual({});
  });
});

describe("roles", () => {
  test("requires a lab for a lab staff invite", () => {
    const errors = validateInvite({ inviteeName: "Sam", role: "lab", labId: null });

    expect(errors).toEqual({ labId: "Choose their lab" });
  });

  test("requires no lab for an inspector invite", () => {
    expect(validateInvite({ inviteeName: "Sam", role: "inspector", labId: null })).toEqual({});
  });

  test.each(["owner", "constructor", null])("rejects the role %j", (role) => {
    const errors = validateMemberUpdate({ role, labId: null, isActive: true });

    expect(errors).toEqual({ role: "Choose a role" });
  });

  test("rejects an isActive that is not a boolean", () => {
    const errors = validateMemberUpdate({ role: "admin", labId: null, isActive: "false" });

    expect(Object.keys(errors)).toEqual(["isActive"]);
  });
});
