import minBy from "lodash/minBy";

import { isDocumentId } from "../../domain/documentIds";
import { CROCKFORD_ALPHABET } from "../../domain/recordNumbers";
import { ALL_ROLES } from "../../domain/roles";
import { requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { buildInvalidRequestError } from "../core/rejections";
import { buildQuery, getRowReference, readRows } from "../core/rows";

const CODE_CHARACTERS = [...CROCKFORD_ALPHABET];
const INSTALLATION_CODES = CODE_CHARACTERS.flatMap((first) =>
  CODE_CHARACTERS.map((second) => first + second),
);

/** Resolves to the first free code or, when all 1,024 are assigned, the longest unused one. */
async function allocateCode(orgId, transaction) {
  const installations = await readRows(buildQuery("installations", { orgId }), transaction);
  const assignedCodes = new Set(installations.map(({ code }) => code));
  const freeCode = INSTALLATION_CODES.find((code) => !assignedCodes.has(code));
  return freeCode ?? minBy(installations, "lastSeenAt").code;
}

/** Gives a user and device pair the code that makes its offline record numbers unique. */
export async function registerInstallation({ installationId }, caller) {
  const { orgId } = await requireMember(caller, ALL_ROLES);
  if (!isDocumentId(installationId)) {
    throw buildInvalidRequestError(
      `installationId is malformed: ${JSON.stringify(installationId)}`,
    );
  }
  const identity = { orgId, uid: caller.uid, installationId };

  return firestore.runTransaction(async (transaction) => {
    const [installation] = await readRows(buildQuery("installations", identity), transaction);
    const code = installation?.code ?? (await allocateCode(orgId, transaction));
    const reference = getRowReference("installations", `${orgId}_${code}`);
    transaction.set(reference, { ...identity, code, lastSeenAt: new Date().toISOString() });
    return { installationCode: code };
  });
}
