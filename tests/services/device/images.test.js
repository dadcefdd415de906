import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { PixelRatio } from "react-native";
import { captureRef } from "react-native-view-shot";

import PhotoStamper from "../../../components/photos/PhotoStamper";
import { ServicesContext } from "../../../context/ServicesContext";
import { images } from "../../../services/device/images";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const RESIZE_OPTIONS = { maxEdge: 2048, quality: 0.8 };

/** Makes every file decode to `decodedSize`, and returns the native objects not yet released. */
function mockManipulator(decodedSize) {
  const retainedObjects = new Set();

  function retainObject(nativeObject) {
    retainedObjects.add(nativeObject);
    return Object.assign(nativeObject, { release: () => retainedObjects.delete(nativeObject) });
  }

  ImageManipulator.manipulate.mockImplementation(() => {
    let size = decodedSize;
    const saveAsync = async () => ({ uri: "file:///resized.jpg", ...size });
    const context = retainObject({
      resize(nextSize) {
        size = nextSize;
        return context;
      },
      renderAsync: async () => retainObject({ ...size, saveAsync }),
    });
    return context;
  });
  return retainedObjects;
}

describe("resizeImage", () => {
  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 4032, height: 3024 },
      { width: 2048, height: 1536 },
    ],
    [
      { width: 1537, height: 2049 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 1536, height: 2048 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 600, height: 800 },
      { width: 600, height: 800 },
    ],
  ])("saves %j at %j", async (decodedSize, expectedSize) => {
    mockManipulator(decodedSize);

    expect(await images.resizeImage("file:///camera.jpg", RESIZE_OPTIONS)).toMatchObject(
      expectedSize,
    );
  });

  test("releases every native bitmap", async () => {
    const retainedObjects = mockManipulator({ width: 3024, height: 4032 });

    await images.resizeImage("file:///camera.jpg", RESIZE_OPTIONS);

    expect(retainedObjects.size).toBe(0);
  });
});

describe("captureView", () => {
  test.each([
    ["iOS", "/cache/view.jpg"],
    ["Android", "file:///cache/view.jpg"],
  ])("returns a file URI on %s", async (platform, capturedPath) => {
    captureRef.mockResolvedValue(capturedPath);

    expect(await images.captureView({ current: null }, { format: "jpg" })).toBe(
      "file:///cache/view.jpg",
    );
  });

  test.each([2, 3])(
    "captures a view of 1536 × 2048 pixels at pixel ratio %i",
    async (pixelRatio) => {
      jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
      mockManipulator({ width: 3024, height: 4032 });
      captureRef.mockResolvedValue("/cache/view.jpg");
      const handleStamped = jest.fn();
      const capture = {
        imageUri: "file:///camera.jpg",
        watermarkLines: ["Inspection 270108-A301"],
      };
      render(
        <ServicesContext value={{ images, files: { removeTemporaryFile: async () => {} } }}>
          <PhotoStamper capture={capture} onStamped={handleStamped} onError={console.error} />
        </ServicesContext>,
      );

      fireEvent(
        await screen.findByTestId("watermarked-photo-image", { includeHiddenElements: true }),
        "load",
      );
      await waitFor(() => expect(handleStamped).toHaveBeenCalled());

      const [viewRef, options] = captureRef.mock.lastCall;
      expect(viewRef.current.props).toMatchObject({
        collapsable: false,
        style: { width: 1536 / pixelRatio, height: 2048 / pixelRatio },
      });
      expect(options).toEqual({
        format: "jpg",
        quality: 0.95,
        result: "tmpfile",
        useRenderInContext: true,
      });
    },
  );
});
