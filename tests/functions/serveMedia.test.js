import { randomBytes } from "node:crypto";

import { requestMediaAs } from "../../dev/emulatorAdmin";
import { MAX_PHOTO_BYTES, MAX_REPORT_FILE_BYTES, MAX_SIGNATURE_BYTES } from "../../domain/limits";
import { buildResultsPayload } from "../support/factories/results";
import { callAs } from "../support/organization";
import {
  createActors,
  FIELD_ACTORS,
  findAllowedActors,
  LAB_ACTORS,
} from "../support/server/actors";
import {
  addOwnedRow,
  BYTES_BY_KIND,
  createMediaKey,
  createOrder,
  uploadMedia,
} from "../support/server/records";

const KINDS = [
  {
    kind: "photo",
    mimeType: "image/jpeg",
    maxByteCount: MAX_PHOTO_BYTES,
    uploader: "owner",
    writers: FIELD_ACTORS,
    readers: FIELD_ACTORS,
  },
  {
    kind: "signature",
    mimeType: "image/png",
    maxByteCount: MAX_SIGNATURE_BYTES,
    uploader: "owner",
    writers: FIELD_ACTORS,
    readers: [...FIELD_ACTORS, "orderLab"],
  },
  {
    kind: "report",
    mimeType: "application/pdf",
    maxByteCount: MAX_REPORT_FILE_BYTES,
    uploader: "orderLab",
    writers: LAB_ACTORS,
    readers: [...FIELD_ACTORS, "orderLab"],
  },
];

let team;
let referencedKeys;

beforeAll(async () => {
  team = await createActors();
  const { order, inspection } = await createOrder(team, "in_analysis");
  referencedKeys = {
    photo: await uploadMedia(team.inspector, "photo"),
    signature: order.signatureImageKey,
    report: await uploadMedia(team.labStaff, "report"),
  };
  await addOwnedRow("photos", inspection, { remoteKey: referencedKeys.photo });
  const file = { resultFileKey: referencedKeys.report, fileName: "report.pdf", byteCount: 15 };
  await callAs(team.labStaff, "postOrderResults", buildResultsPayload(order, file));
});

async function getStatus(actor, method, mediaKey, bytes) {
  const response = await requestMediaAs(team.users[actor], method, mediaKey, bytes);
  return response.status;
}

async function isAllowed(actor, method, mediaKey, bytes) {
  const status = await getStatus(actor, method, mediaKey, bytes);
  expect([200, 204, 401, 403]).toContain(status);
  return status < 300;
}

describe.each(KINDS)("a $kind", ({ kind, mimeType, maxByteCount, uploader, writers, readers }) => {
  const validBytes = BYTES_BY_KIND[kind];
  const createUploaderKey = () => createMediaKey(team.users[uploader], kind);

  test(`is readable by exactly ${readers}`, async () => {
    const actors = await findAllowedActors((actor) =>
      isAllowed(actor, "GET", referencedKeys[kind]),
    );

    expect(actors).toEqual(new Set(readers));
  });

  test(`can be uploaded to the organization by exactly ${writers}`, async () => {
    const actors = await findAllowedActors((actor) => {
      const uid = team.users[actor]?.uid ?? "signed-out";
      const mediaKey = createMediaKey({ uid, member: { orgId: team.orgId } }, kind);
      return isAllowed(actor, "PUT", mediaKey, validBytes);
    });

    expect(actors).toEqual(new Set(writers));
  });

  test.each(["PUT", "DELETE"])("accepts a %s only from the uploader in its key", async (method) => {
    const mediaKey = createUploaderKey();

    const actors = await findAllowedActors((actor) =>
      isAllowed(actor, method, mediaKey, validBytes),
    );

    expect(actors).toEqual(new Set([uploader]));
  });

  test.each(["PUT", "DELETE"])("that a record references survives a %s", async (method) => {
    const mediaKey = referencedKeys[kind];

    const status = await getStatus(uploader, method, mediaKey, new Uint8Array([...validBytes, 1]));

    const response = await requestMediaAs(team.inspector, "GET", mediaKey);
    expect(status).toBe(409);
    expect(new Uint8Array(await response.arrayBuffer())).toEqual(validBytes);
  });

  test(`of ${maxByteCount} bytes is served unchanged`, async () => {
    const mediaKey = createUploaderKey();
    const bytes = Buffer.concat([validBytes, randomBytes(maxByteCount)], maxByteCount);
    await getStatus(uploader, "PUT", mediaKey, bytes);

    const response = await requestMediaAs(team.inspector, "GET", mediaKey);

    expect(response.headers.get("Content-Type")).toBe(mimeType);
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    // The emulator holds every document in memory.
    await getStatus(uploader, "DELETE", mediaKey);
  });

  test.each([
    ["one byte past the limit", () => Buffer.concat([validBytes], maxByteCount + 1)],
    ["another format", () => Buffer.from("<html></html>")],
    ["no bytes", () => Buffer.alloc(0)],
  ])("with %s is not stored", async (_, buildBytes) => {
    const mediaKey = createUploaderKey();

    expect(await getStatus(uploader, "PUT", mediaKey, buildBytes())).toBe(400);
    expect(await getStatus("owner", "GET", mediaKey)).toBe(404);
  });
});

test("a lab cannot read a signature that none of its orders references", async () => {
  const mediaKey = await uploadMedia(team.inspector, "signature");

  expect(await getStatus("orderLab", "GET", mediaKey)).toBe(403);
});

test.each(["..", "../other", "a.b", "%2e%2e", ""])("rejects the key segment %j", async (id) => {
  const mediaKey = `${team.orgId}/photo/${team.inspector.uid}/${id}`;

  expect(await getStatus("owner", "PUT", mediaKey, BYTES_BY_KIND.photo)).toBe(400);
});

test.each(["GET", "DELETE"])(
  "rejects a lab's %s of a photo through .. in a key",
  async (method) => {
    const [orgId, , uid, id] = referencedKeys.photo.split("/");

    expect(await getStatus("orderLab", method, `${orgId}/report/../photo/${uid}/${id}`)).toBe(400);
  },
);

test("rejects a malformed ID token", async () => {
  const response = await requestMediaAs({ idToken: "malformed" }, "GET", referencedKeys.photo);

  expect(response.status).toBe(401);
});

test("rejects another method", async () => {
  expect(await getStatus("owner", "POST", referencedKeys.photo)).toBe(400);
});
