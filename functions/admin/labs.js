import { normalizeLab, validateLab } from "../../domain/labs";
import { ADMIN_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { findOrganizationRow, requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { getEditTimestamps, hasFieldValues, setSyncedRow } from "../core/rows";

export async function saveLab({ lab }, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  assertNoErrors(validateLab(lab));
  const fields = normalizeLab(lab);

  await firestore.runTransaction(async (transaction) => {
    const storedLab = await findOrganizationRow(orgId, "labs", lab.id, transaction);
    if (hasFieldValues(storedLab, fields)) {
      return;
    }
    const timestamps = getEditTimestamps(storedLab, lab);
    setSyncedRow(transaction, "labs", { id: lab.id, orgId, ...fields, ...timestamps });
  });
}
