import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../context/ServicesContext";
import { CAMERA_SCENE_URI } from "./cameraScene";
import { CASSETTE_SCENE_URI } from "./cassetteScene";
import { createCanvas, encodeCanvas } from "./images";

const PICTURE_WIDTH = 1800;
const PICTURE_HEIGHT = 2400;

export default function CameraView({ ref, isTorchOn, zoom = 0, onReady, onBarcode, style }) {
  const { camera, files } = useServices();
  const imageRef = useRef(null);
  const scale = 1 + zoom * 3;
  const filter = isTorchOn ? "brightness(1.2)" : "none";
  const handleBarcode = useEffectEvent((text) => onBarcode?.(text));

  useEffect(() => camera.subscribeToBarcodes((text) => handleBarcode(text)), [camera]);

  async function takePicture() {
    const scene = await createImageBitmap(imageRef.current);
    const canvas = createCanvas(PICTURE_WIDTH, PICTURE_HEIGHT);
    const context = canvas.getContext("2d");
    context.filter = filter;
    context.setTransform(scale, 0, 0, scale, PICTURE_WIDTH / 2, PICTURE_HEIGHT / 2);
    context.drawImage(
      scene,
      -PICTURE_WIDTH / 2,
      -PICTURE_HEIGHT / 2,
      PICTURE_WIDTH,
      PICTURE_HEIGHT,
    );
    const uri = await files.writeTemporaryBytes("camera.jpg", await encodeCanvas(canvas));
    return { uri, width: PICTURE_WIDTH, height: PICTURE_HEIGHT };
  }

  useImperativeHandle(ref, () => ({ takePicture }));

  return (
    <View style={[styles.frame, style]}>
      <img
        ref={imageRef}
        src={onBarcode ? CASSETTE_SCENE_URI : CAMERA_SCENE_URI}
        alt=""
        onLoad={() => onReady?.()}
        style={{
          position: "absolute",
          width: "100%",
          height: "100%",
          objectFit: "cover",
          scale,
          filter,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
