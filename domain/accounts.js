import chunk from "lodash/chunk";
import deburr from "lodash/deburr";
import { boolean, object, string } from "yup";

import { CROCKFORD_ALPHABET } from "./recordNumbers";
import { getSchemaErrors, shortTextSchema } from "./validation";

export const ROLE_LABELS = { inspector: "Inspector", lab: "Lab staff", admin: "Admin" };

/** Invite and sign-in codes have 12 base-32 characters, which is 60 bits. */
export const ACCESS_CODE_LENGTH = 12;
export const MIN_PASSWORD_LENGTH = 8;

const ACCESS_CODE_GROUP_LENGTH = 4;
const ACCESS_CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${ACCESS_CODE_LENGTH}}$`);
const FORMATTED_ACCESS_CODE_PATTERN = /\s([0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4})\b/;
const ORDER_NUMBER_PREFIX_PATTERN = /^[A-Za-z0-9]{2,5}$/;
const SUGGESTED_PREFIX_LENGTH = 3;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Ignores case, whitespace and dashes, and reads O as 0 and I or L as 1, as Crockford specifies. */
export function normalizeAccessCode(text) {
  return text
    .toUpperCase()
    .replace(/[\s\u200B\u2010-\u2015\u2212-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** "7K3M9QXD2HVB" becomes "7K3M-9QXD-2HVB". */
export function formatAccessCode(code) {
  const groups = chunk(normalizeAccessCode(code), ACCESS_CODE_GROUP_LENGTH);
  return groups.map((characters) => characters.join("")).join("-");
}

/** Returns the code inside a pasted invitation, or `text` itself when it holds no formatted code. */
export function extractAccessCode(text) {
  return text.match(FORMATTED_ACCESS_CODE_PATTERN)?.[1] ?? text;
}

/** Returns the initials of a name of three or more words, otherwise its first three characters. */
export function suggestOrderNumberPrefix(organizationName) {
  const asciiName = deburr(organizationName).toUpperCase().replace(/['’]/g, "");
  const tokens = asciiName.match(/[A-Z0-9]+/g) ?? [];
  const initials = tokens.map((token) => token[0]);
  const parts = initials.length >= SUGGESTED_PREFIX_LENGTH ? initials : tokens;
  return parts.join("").slice(0, SUGGESTED_PREFIX_LENGTH);
}

const emailSchema = shortTextSchema.matches(EMAIL_PATTERN, {
  message: "Enter an email like name@company.com",
  excludeEmptyString: true,
});
const accountEmailSchema = emailSchema.required("Enter your email");
const displayNameSchema = shortTextSchema.required("Enter your name");
const organizationNameSchema = shortTextSchema.required("Enter the organization's name");

const accessCodeSchema = string()
  .strict()
  .typeError("Enter the code")
  .required("Enter the code")
  .test(
    "access-code",
    `A code has ${ACCESS_CODE_LENGTH} letters and numbers. Check it and try again.`,
    (code) => !code || ACCESS_CODE_PATTERN.test(normalizeAccessCode(code)),
  );

const roleFields = {
  role: string()
    .strict()
    .required("Choose a role")
    .oneOf(Object.keys(ROLE_LABELS), "Choose a role"),
  labId: shortTextSchema.strict().when("role", {
    is: "lab",
    then: (schema) => schema.required("Choose their lab"),
  }),
};

const signInSchema = object({
  email: accountEmailSchema,
  password: string().required("Enter your password"),
});

const newAccountSchema = object({
  email: accountEmailSchema,
  password: string()
    .ensure()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
});

const passwordResetSchema = object({ email: accountEmailSchema });
const signInCodeSchema = object({ code: accessCodeSchema });
const inviteRedemptionSchema = object({ code: accessCodeSchema, displayName: displayNameSchema });

const newOrganizationSchema = object({
  displayName: displayNameSchema,
  name: organizationNameSchema,
  orderNumberPrefix: shortTextSchema
    .ensure()
    .matches(ORDER_NUMBER_PREFIX_PATTERN, "Use 2 to 5 letters or numbers"),
});

const organizationDetailsSchema = object({
  name: organizationNameSchema,
  contactEmail: emailSchema,
  contactPhone: shortTextSchema,
  address: shortTextSchema,
});

const inviteSchema = object({
  inviteeName: shortTextSchema.required("Enter their name"),
  ...roleFields,
});

const memberUpdateSchema = object({
  ...roleFields,
  isActive: boolean().strict().required("Choose whether this member is active"),
});

export function validateSignIn(values) {
  return getSchemaErrors(signInSchema, values);
}

export function validateNewAccount(values) {
  return getSchemaErrors(newAccountSchema, values);
}

export function validatePasswordReset(values) {
  return getSchemaErrors(passwordResetSchema, values);
}

export function validateSignInCode(values) {
  return getSchemaErrors(signInCodeSchema, values);
}

export function validateInviteRedemption(values) {
  return getSchemaErrors(inviteRedemptionSchema, values);
}

export function validateNewOrganization(values) {
  return getSchemaErrors(newOrganizationSchema, values);
}

export function validateOrganizationDetails(values) {
  return getSchemaErrors(organizationDetailsSchema, values);
}

export function validateInvite(values) {
  return getSchemaErrors(inviteSchema, values);
}

export function validateMemberUpdate(values) {
  return getSchemaErrors(memberUpdateSchema, values);
}
