import find from "lodash/find";
import minBy from "lodash/minBy";

import { isDocumentId } from "../../domain/documentIds";
import { CROCKFORD_ALPHABET } from "../../domain/recordNumbers";
import { ALL_ROLES } from "../../domain/roles";
import { requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { buildInvalidRequestError } from "../core/rejections";
import { getRowReference, readRow } from "../core/rows";

const CODE_CHARACTERS = [...CROCKFORD_ALPHABET];
const INSTALLATION_CODES = CODE_CHARACTERS.flatMap((first) =>
  CODE_CHARACTERS.map((second) => first + second),
);

/** Returns the first free code or, when all 1,024 are assigned, the longest unused one. */
function allocateCode(installations) {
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
  const identity = { uid: caller.uid, installationId };

  return firestore.runTransaction(async (transaction) => {
    const registry = await readRow("installations", orgId, transaction);
    const installations = registry?.entries ?? [];
    const code = find(installations, identity)?.code ?? allocateCode(installations);
    const entries = [
      ...installations.filter((installation) => installation.code !== code),
      { ...identity, code, lastSeenAt: new Date().toISOString() },
    ];
    transaction.set(getRowReference("installations", orgId), { entries });
    return { installationCode: code };
  });
}
