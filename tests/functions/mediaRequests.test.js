import "../support/server/adminEnvironment";

import { warn as logWarning } from "firebase-functions/logger";

import { handleMediaRequest } from "../../functions/media/mediaRequests";

jest.mock("firebase-functions/logger");

test("logs why an ID token was rejected", async () => {
  const request = { get: () => "Bearer malformed" };
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };

  await handleMediaRequest(request, response);

  expect(logWarning).toHaveBeenCalledWith(
    expect.stringContaining("verifyIdToken"),
    expect.objectContaining({ code: "auth/argument-error" }),
  );
});
