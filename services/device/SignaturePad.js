import { useImperativeHandle, useRef } from "react";
import SignatureCanvas from "react-native-signature-canvas";

// The screen has its own frame and buttons.
const PAD_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

/** `ref.readSignature()` resolves to a base64 PNG, or to null when nothing is drawn. */
export default function SignaturePad({ ref, onBegin, style }) {
  const canvasRef = useRef(null);
  const hasStrokeRef = useRef(false);
  const resolveReadRef = useRef(null);

  function clearSignature() {
    hasStrokeRef.current = false;
    canvasRef.current.clearSignature();
  }

  async function readSignature() {
    // A web view that is still loading would never respond.
    if (!hasStrokeRef.current) {
      return null;
    }
    return new Promise((resolve) => {
      resolveReadRef.current = resolve;
      canvasRef.current.readSignature();
    });
  }

  useImperativeHandle(ref, () => ({ clearSignature, readSignature }));

  function handleBegin() {
    hasStrokeRef.current = true;
    onBegin?.();
  }

  function handleEmpty() {
    hasStrokeRef.current = false;
    resolveReadRef.current?.(null);
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      trimWhitespace
      minWidth={1.2}
      maxWidth={3}
      webStyle={PAD_CSS}
      onBegin={handleBegin}
      onOK={(dataUrl) => resolveReadRef.current(dataUrl.split(",")[1] || null)}
      onEmpty={handleEmpty}
      // The web view loads again, empty, after the system ends its process.
      onLoadEnd={handleEmpty}
      style={style}
    />
  );
}
