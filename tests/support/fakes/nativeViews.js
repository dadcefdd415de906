import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { Pressable, TextInput, View } from "react-native";
import { useServices } from "../../../context/ServicesContext";
import { buildJpegBytes, PNG_BASE64 } from "../fileContents";

function FakeCameraView({ ref, onReady, onBarcode, ...viewProps }) {
  const { camera, files } = useServices();
  const handleReady = useEffectEvent(() => onReady?.());
  const handleBarcode = useEffectEvent((text) => onBarcode?.(text));

  useEffect(() => {
    handleReady();
    return camera.subscribeToBarcodes((text) => handleBarcode(text));
  }, [camera]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const uri = await files.writeTemporaryBytes("camera.jpg", buildJpegBytes("original picture"));
      return { uri, width: 3024, height: 4032 };
    },
  }));

  return <View testID="camera-view" {...viewProps} />;
}

function FakePdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

function FakeSignaturePad({ ref, onBegin }) {
  const isSigned = useRef(false);

  useImperativeHandle(ref, () => ({
    clearSignature() {
      isSigned.current = false;
    },
    readSignature: async () => (isSigned.current ? PNG_BASE64 : null),
  }));

  function handlePress() {
    isSigned.current = true;
    onBegin?.();
  }

  return <Pressable testID="signature-pad" onPress={handlePress} />;
}

function FakeDateTimePicker({ value, onChange, renderSheet }) {
  return renderSheet(
    <TextInput
      testID="date-time-picker"
      aria-label="Date and time picker"
      value={value.toISOString()}
      onChangeText={(text) => onChange(parseISO(text))}
    />,
  );
}

/** Returns `services` with a fake for each native view. */
export function addFakeViews(services) {
  return {
    ...services,
    camera: { ...services.camera, CameraView: FakeCameraView },
    PdfView: FakePdfView,
    SignaturePad: FakeSignaturePad,
    DateTimePicker: FakeDateTimePicker,
  };
}
