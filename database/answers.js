import omitBy from "lodash/omitBy";

import {
  getFinalAnswers,
  isLicenseMissing,
  LICENSE_REQUIRED_MESSAGE,
} from "../domain/forms/completion";
import { AppError } from "../domain/errors";
import { getFieldErrors } from "../domain/forms/fieldErrors";
import { getFieldStates } from "../domain/forms/fieldStates";
import { upsertRow } from "../domain/forms/rows";
import { MAX_ANSWERS_BYTES } from "../domain/limits";
import { assertNoErrors, getJsonByteCount } from "../domain/validation";
import { formatByteCount } from "../utils/format";
import { getCurrentInstant } from "./currentInstant";

function assertDraft(inspection) {
  if (inspection.status !== "draft") {
    throw new AppError(
      `Inspection ${inspection.id} has status ${inspection.status}, expected draft`,
      {
        reason: "inspection_completed",
        userMessage: "This inspection is completed. Reopen it to change the form.",
      },
    );
  }
}

function assertWithinSizeLimit(answers) {
  const byteCount = getJsonByteCount(answers);
  if (byteCount > MAX_ANSWERS_BYTES) {
    throw new AppError(`answers has ${byteCount} bytes, limit is ${MAX_ANSWERS_BYTES}`, {
      code: "resource-exhausted",
      reason: "answers_too_large",
      userMessage: `A form holds at most ${formatByteCount(MAX_ANSWERS_BYTES)} of answers. Shorten some notes, or start another inspection for the rest.`,
    });
  }
}

// Changes apply to the stored row at write time, so answers pulled from another device survive.
function updateAnswers(database, inspectionId, getChanges) {
  return database.updateRow("inspections", inspectionId, (inspection) => {
    assertDraft(inspection);
    const mergedAnswers = { ...inspection.answers, ...getChanges(inspection.answers) };
    const answers = omitBy(mergedAnswers, (answer) => answer === null);
    assertWithinSizeLimit(answers);
    return { answers };
  });
}

/** Merges `changes`, keyed by field, into the answers of a draft. Null removes an answer. */
export function saveAnswers(database, inspectionId, changes) {
  return updateAnswers(database, inspectionId, () => changes);
}

export function saveAnswerRow(database, { inspectionId, sectionKey }, row) {
  return updateAnswers(database, inspectionId, (answers) => ({
    [sectionKey]: upsertRow(answers[sectionKey] ?? [], row),
  }));
}

export function deleteAnswerRow(database, { inspectionId, sectionKey }, rowId) {
  return updateAnswers(database, inspectionId, (answers) => ({
    [sectionKey]: (answers[sectionKey] ?? []).filter((row) => row.rowId !== rowId),
  }));
}

/** Validates the stored answers against `template`, clears hidden ones and locks the form. */
export function completeInspection(database, inspectionId, template) {
  return database.updateRow("inspections", inspectionId, (inspection) => {
    assertDraft(inspection);
    if (isLicenseMissing(inspection)) {
      throw new AppError(`Inspection ${inspectionId} has no license valid on ${inspection.date}`, {
        reason: "license_required",
        userMessage: LICENSE_REQUIRED_MESSAGE,
      });
    }
    const states = getFieldStates(template, inspection.answers);
    assertNoErrors(getFieldErrors(states));
    return {
      answers: getFinalAnswers(states),
      status: "completed",
      completedAt: getCurrentInstant(database),
    };
  });
}
