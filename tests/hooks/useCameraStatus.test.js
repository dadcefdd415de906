import { act, renderHook, waitFor } from "@testing-library/react-native";

import { ServicesContext } from "../../context/ServicesContext";
import { createFakeAppState } from "../../dev/fakes/appState";
import { createFakeCamera } from "../../dev/fakes/camera";
import { useCameraStatus } from "../../hooks/useCameraStatus";

test("reports the error of a camera that fails to start", async () => {
  const services = {
    camera: createFakeCamera(),
    appState: createFakeAppState(),
    reportError: jest.fn(),
  };
  const { result } = renderHook(useCameraStatus, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(result.current.status).toBe("ready"));
  const error = new Error("Camera is in use");

  act(() => result.current.markCameraFailed(error));

  expect(result.current.status).toBe("failed");
  expect(services.reportError).toHaveBeenCalledWith(error);
});
