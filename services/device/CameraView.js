import { CameraView as ExpoCameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";

const PICTURE_QUALITY = 0.9;

// Android multiplies its largest ratio, about 10, by `zoom`, and ignores a result below 1.
const ANDROID_ZOOM_RANGE = { min: 0.1, max: 1 };
// iOS raises its largest ratio, which can exceed 100, to the power of `zoom`.
const IOS_ZOOM_RANGE = { min: 0, max: 0.5 };

function convertToNativeZoom(zoom) {
  const { min, max } = Platform.OS === "android" ? ANDROID_ZOOM_RANGE : IOS_ZOOM_RANGE;
  return zoom === 0 ? 0 : min + zoom * (max - min);
}

/**
 * The back camera. Call `ref.takePicture()` only after `onReady`. `zoom` is from 0 to 1.
 * `onBarcode(text)` receives the codes whose symbology is in `barcodeTypes`.
 */
export default function CameraView({
  ref,
  isTorchOn = false,
  zoom = 0,
  barcodeTypes,
  onReady,
  onError,
  onBarcode,
  style,
}) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync({
        quality: PICTURE_QUALITY,
      });
      return { uri, width, height };
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      zoom={convertToNativeZoom(zoom)}
      // The app is locked to portrait, and a picture taken sideways must still be upright.
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={onBarcode && { barcodeTypes }}
      onBarcodeScanned={onBarcode && ((barcode) => onBarcode(barcode.data))}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`Starting the camera failed: ${message}`))}
      style={style}
    />
  );
}
