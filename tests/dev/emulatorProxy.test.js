import { Transform } from "node:stream";

import { createListenFrameFilter } from "../support/listenFrames";
import { createTestOrganization } from "../support/organization";
import { getRowAs } from "../support/server/rulesClient";

jest.mock("../support/listenFrames", () => {
  const actualModule = jest.requireActual("../support/listenFrames");
  return {
    ...actualModule,
    createListenFrameFilter: jest.fn(actualModule.createListenFrameFilter),
  };
});

function corruptNextListenCall() {
  createListenFrameFilter.mockImplementationOnce(
    (onCorruptFrame) => new Transform({ transform: () => onCorruptFrame() }),
  );
}

test("a read resumes in a second call when its first frame is corrupt", async () => {
  const { admin, orgId } = await createTestOrganization({ hasLab: false });
  corruptNextListenCall();

  const snapshot = await getRowAs(admin, "organizations", orgId);

  expect(snapshot.exists()).toBe(true);
  expect(createListenFrameFilter.mock.calls.length).toBeGreaterThan(1);
});
