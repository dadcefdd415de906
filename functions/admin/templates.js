import { AppError } from "../../domain/errors";
import { validateTemplate } from "../../domain/forms/validateTemplate";
import { ADMIN_ROLES } from "../../domain/roles";
import { SPECIALTIES } from "../../domain/specialties";
import { requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { buildInvalidRequestError } from "../core/rejections";
import { hasFieldValues, readRow, setSyncedRow } from "../core/rows";

// Version 1 of each template ships in the app.
const FIRST_PUBLISHED_VERSION = 2;

function getTemplateId(orgId, specialty, version) {
  return `${orgId}_${specialty}_${version}`;
}

function assertValidTemplate(template) {
  const { specialty, version } = template;
  if (!SPECIALTIES.includes(specialty)) {
    throw buildInvalidRequestError(`specialty is unknown: ${JSON.stringify(specialty)}`);
  }
  if (!Number.isSafeInteger(version) || version < FIRST_PUBLISHED_VERSION) {
    throw buildInvalidRequestError(`version must be an integer from ${FIRST_PUBLISHED_VERSION}`);
  }
  const [firstError] = validateTemplate(template);
  if (firstError) {
    throw new AppError(`The template is invalid at ${firstError.path}`, {
      code: "invalid-argument",
      reason: "invalid_input",
      userMessage: firstError.message,
    });
  }
}

async function assertPreviousVersionExists(orgId, { specialty, version }) {
  if (version === FIRST_PUBLISHED_VERSION) {
    return;
  }
  const previousTemplate = await readRow("templates", getTemplateId(orgId, specialty, version - 1));
  if (!previousTemplate) {
    throw buildInvalidRequestError(`version ${version} does not follow a published version`);
  }
}

/** Publishes `version`, the new version's number. A published version never changes. */
export async function publishTemplate({ specialty, version, sections, fields }, caller) {
  const { orgId, displayName } = await requireMember(caller, ADMIN_ROLES);
  const template = { specialty, version, sections: sections ?? [], fields };
  assertValidTemplate(template);
  await assertPreviousVersionExists(orgId, template);
  const id = getTemplateId(orgId, specialty, version);

  await firestore.runTransaction(async (transaction) => {
    const storedTemplate = await readRow("templates", id, transaction);
    if (hasFieldValues(storedTemplate, template)) {
      return;
    }
    if (storedTemplate) {
      throw new AppError(`Template ${id} exists with other content`, {
        reason: "stale_version",
        userMessage: `${storedTemplate.publishedByName} has just published version ${version}. Review it, then publish again.`,
      });
    }
    const now = new Date();
    setSyncedRow(transaction, "templates", {
      ...template,
      id,
      orgId,
      publishedAt: now.toISOString(),
      publishedByName: displayName,
      createdAt: now.getTime(),
    });
  });
}
