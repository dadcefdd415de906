import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";

export default function SignaturePad({ ref, onBegin, style }) {
  const canvasRef = useRef(null);
  const isSigned = useRef(false);

  function clearSignature() {
    const canvas = canvasRef.current;
    // Assigning a canvas's size also clears it.
    canvas.width = canvas.clientWidth;
    canvas.height = canvas.clientHeight;
    isSigned.current = false;
  }

  async function readSignature() {
    return isSigned.current ? canvasRef.current.toDataURL("image/png").split(",")[1] : null;
  }

  useImperativeHandle(ref, () => ({ clearSignature, readSignature }));

  function handlePointerDown({ nativeEvent }) {
    if (!isSigned.current) {
      clearSignature();
    }
    const context = canvasRef.current.getContext("2d");
    Object.assign(context, { lineWidth: 3, lineCap: "round", lineJoin: "round" });
    context.beginPath();
    context.moveTo(nativeEvent.offsetX, nativeEvent.offsetY);
    canvasRef.current.setPointerCapture(nativeEvent.pointerId);
    isSigned.current = true;
    onBegin?.();
  }

  function handlePointerMove({ nativeEvent }) {
    if (canvasRef.current.hasPointerCapture(nativeEvent.pointerId)) {
      const context = canvasRef.current.getContext("2d");
      context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context.stroke();
    }
  }

  return (
    <View testID="signature-pad" style={[styles.pad, style]}>
      <canvas
        ref={canvasRef}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        style={{ position: "absolute", width: "100%", height: "100%", touchAction: "none" }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, backgroundColor: "white" },
});
