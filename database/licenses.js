import { normalizeLicense, validateLicense } from "../domain/licenses";
import { assertNoErrors } from "../domain/validation";
import { loadEditTimestamps } from "./editTimestamps";

// Only its owner can write a license, so an admin's change to another member's is a command.

/** Creates a license of `values.memberId`, or edits the one with `values.id`. */
export async function saveLicense(database, values) {
  assertNoErrors(validateLicense(values));
  const fields = { ...normalizeLicense(values), memberId: values.memberId };

  if (values.memberId !== database.uid) {
    const id = values.id ?? database.createId();
    const timestamps = await loadEditTimestamps(database, "licenses", id);
    await database.enqueueCommand("saveMemberLicense", {
      license: { ...fields, id, ...timestamps },
    });
  } else if (values.id) {
    await database.updateRow("licenses", values.id, fields);
  } else {
    await database.createRow("licenses", fields);
  }
}

export async function deleteLicense(database, { id, memberId }) {
  if (memberId === database.uid) {
    await database.deleteRow("licenses", id);
  } else {
    await database.enqueueCommand("saveMemberLicense", {
      license: { id, memberId, deleted: true },
    });
  }
}
