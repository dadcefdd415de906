import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import MediaScreen from "../photos/MediaScreen";
import TorchButton from "../photos/TorchButton";
import AppText from "../ui/AppText";

export default function ScannerCamera({ title, hint, barcodeTypes, onScan, onError, onClose }) {
  const { camera, haptics } = useServices();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastTextRef = useRef(null);

  // The camera reports a barcode on every frame that contains it.
  function handleBarcode(text) {
    if (text !== lastTextRef.current) {
      lastTextRef.current = text;
      haptics.notifySelection();
      onScan(text.trim());
    }
  }

  return (
    <MediaScreen title={title} onClose={onClose}>
      <View style={styles.viewfinder}>
        <camera.CameraView
          isTorchOn={isTorchOn}
          barcodeTypes={barcodeTypes}
          onBarcode={handleBarcode}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      <View style={styles.footer}>
        <AppText color="onMedia" isCentered>
          {hint}
        </AppText>
        <TorchButton
          isOn={isTorchOn}
          color={isTorchOn ? "media" : "onMedia"}
          onChange={setIsTorchOn}
          style={[styles.torch, isTorchOn && styles.torchOn]}
        />
      </View>
    </MediaScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  frame: {
    width: "72%",
    maxWidth: 320,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.sheet,
  },
  footer: { alignItems: "center", gap: SPACING.lg, padding: SPACING.xl },
  torch: {
    width: 64,
    height: 64,
    borderWidth: 2,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.pill,
  },
  torchOn: { backgroundColor: colors.onMedia },
}));
