import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ScannerModal from "../scanner/ScannerModal";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

// The package also has the carrier's barcodes, which the scanner must not read.
const LABEL_BARCODE_TYPES = ["qr"];
// One message for every cause, so that it reveals nothing about another lab's order.
const UNKNOWN_LABEL_MESSAGE = "It may be for another lab, or the order hasn't synced yet.";

/** Scans a shipping label and opens the one of `orders` whose ID it contains. */
export default function LabelScanButton({ orders }) {
  const navigation = useNavigation();
  const [isScanning, setIsScanning] = useState(false);
  const [isLabelUnknown, setIsLabelUnknown] = useState(false);

  function handleScan(text) {
    const order = orders.find(({ id }) => id === text);
    setIsScanning(false);
    setIsLabelUnknown(!order);
    if (order) {
      navigation.navigate("LabOrder", { orderId: order.id });
    }
  }

  return (
    <>
      {isLabelUnknown && (
        <Banner
          title="This label isn't in your inbox"
          message={UNKNOWN_LABEL_MESSAGE}
          isAnnounced
          actionTitle="Dismiss"
          onAction={() => setIsLabelUnknown(false)}
        />
      )}
      <Button title="Scan a label" icon="qr-code-outline" onPress={() => setIsScanning(true)} />
      <ScannerModal
        isVisible={isScanning}
        title="Scan a label"
        hint="Point the camera at the QR code on the shipping label."
        barcodeTypes={LABEL_BARCODE_TYPES}
        onScan={handleScan}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
