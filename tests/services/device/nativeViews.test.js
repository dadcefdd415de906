import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { CameraView as ExpoCameraView } from "expo-camera";
import { createRef } from "react";
import { Platform } from "react-native";

import CameraView from "../../../services/device/CameraView";
import DateTimePicker from "../../../services/device/DateTimePicker";
import PdfView from "../../../services/device/PdfView";
import SignaturePad from "../../../services/device/SignaturePad";

jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

describe("CameraView", () => {
  test("takes a processed picture that follows the phone's orientation", async () => {
    const picture = { uri: "file:///camera.jpg", width: 4032, height: 3024 };
    const takePictureAsync = jest
      .spyOn(ExpoCameraView.prototype, "takePictureAsync")
      .mockResolvedValue(picture);
    const cameraRef = createRef();
    render(<CameraView ref={cameraRef} />);

    expect(await cameraRef.current.takePicture()).toEqual(picture);
    expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.9 });
    expect(
      screen.UNSAFE_getByType(ExpoCameraView).props.responsiveOrientationWhenOrientationLocked,
    ).toBe(true);
  });

  test.each([
    ["android", 0, 0],
    ["android", 0.1, 0.19],
    ["android", 1, 1],
    ["ios", 1, 0.5],
  ])("on %s converts zoom %d to %d", (platform, zoom, expectedZoom) => {
    jest.replaceProperty(Platform, "OS", platform);

    render(<CameraView zoom={zoom} />);

    expect(screen.UNSAFE_getByType(ExpoCameraView).props.zoom).toBeCloseTo(expectedZoom);
  });

  test("converts a mount failure to an Error", () => {
    const handleError = jest.fn();
    render(<CameraView onError={handleError} />);

    fireEvent(screen.root, "mountError", { nativeEvent: { message: "Camera is in use" } });

    expect(handleError).toHaveBeenCalledWith(
      new Error("Starting the camera failed: Camera is in use"),
    );
  });

  test("scans only the requested symbologies", () => {
    render(<CameraView barcodeTypes={["qr"]} onBarcode={jest.fn()} />);

    expect(screen.UNSAFE_getByType(ExpoCameraView).props.barcodeScannerSettings).toEqual({
      barcodeTypes: ["qr"],
    });
  });

  test("reports the text of a barcode", () => {
    const handleBarcode = jest.fn();
    render(<CameraView barcodeTypes={["qr"]} onBarcode={handleBarcode} />);

    fireEvent(screen.root, "barcodeScanned", { nativeEvent: { type: "qr", data: "order-1" } });

    expect(handleBarcode).toHaveBeenCalledWith("order-1");
  });
});

describe("SignaturePad", () => {
  function renderPad() {
    const padRef = createRef();
    render(<SignaturePad ref={padRef} />, {
      createNodeMock: () => ({ injectJavaScript: jest.fn() }),
    });
    return padRef.current;
  }

  function postWebViewMessage(data) {
    fireEvent(screen.UNSAFE_getByType("WebView"), "message", { nativeEvent: { data } });
  }

  test("resolves to the base64 content of the drawing", async () => {
    const pad = renderPad();
    postWebViewMessage("BEGIN");

    const signature = pad.readSignature();
    postWebViewMessage("data:image/png;base64,AQID");

    expect(await signature).toBe("AQID");
  });

  test("resolves to null without waiting for the web view when nothing is drawn", async () => {
    expect(await renderPad().readSignature()).toBeNull();
  });

  test("resolves to null after it is cleared", async () => {
    const pad = renderPad();
    postWebViewMessage("BEGIN");

    pad.clearSignature();

    expect(await pad.readSignature()).toBeNull();
  });
});

describe("PdfView", () => {
  test("opens the local file with certificate checks on", () => {
    render(<PdfView uri="file:///report.pdf" />);

    expect(screen.root.props).toMatchObject({
      source: { uri: "file:///report.pdf" },
      trustAllCerts: false,
    });
  });
});

describe("DateTimePicker", () => {
  function renderPicker(platform) {
    jest.replaceProperty(Platform, "OS", platform);
    const handlers = { onChange: jest.fn(), onDismiss: jest.fn(), onError: jest.fn() };
    render(
      <DateTimePicker
        mode="datetime"
        value={new Date("2027-01-08T09:00:00")}
        renderSheet={(content) => content}
        {...handlers}
      />,
    );
    return handlers;
  }

  test("keeps the instant from the iOS wheel in the repeated hour of November", () => {
    const { onChange } = renderPicker("ios");
    const pickedDate = new Date("2026-11-01T01:30:00-05:00");

    fireEvent(screen.UNSAFE_getByType(NativePicker), "valueChange", {}, pickedDate);

    expect(onChange).toHaveBeenCalledWith(new Date("2026-11-01T06:30:00Z"));
  });

  test("combines Android's date dialog and time dialog", async () => {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ mode, value, onValueChange }) => {
        const time =
          mode === "date" ? new Date(value).setDate(9) : new Date(value).setHours(10, 10);
        onValueChange({}, new Date(time));
      });

    const { onChange, onDismiss } = renderPicker("android");

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
    expect(onChange.mock.calls).toEqual([[new Date("2027-01-09T10:10:00")]]);
  });

  test("reports no change when an Android dialog is dismissed", async () => {
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation((options) => options.onDismiss());

    const { onChange, onDismiss } = renderPicker("android");

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
    expect(onChange).not.toHaveBeenCalled();
  });

  test("closes with the error of an Android dialog that fails to open", async () => {
    const error = new Error("Not attached to an Activity");
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation((options) => options.onError(error));

    const { onDismiss, onError } = renderPicker("android");

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
    expect(onError).toHaveBeenCalledWith(error);
  });
});
