import { memo, useState } from "react";
import { Keyboard } from "react-native";

import TextField from "../form/TextField";
import ScannerModal from "../scanner/ScannerModal";
import IconButton from "../ui/IconButton";

const CASSETTE_BARCODE_TYPES = [
  "qr",
  "code128",
  "code39",
  "code93",
  "datamatrix",
  "codabar",
  "itf14",
  "ean13",
];

/** The serial number of the cassette of `sampleId`, typed or scanned. */
function CassetteField({ sampleId, samples, ...fieldProps }) {
  const [isScanning, setIsScanning] = useState(false);
  const serialNumber = fieldProps.value.trim();
  const matchingSample = samples.find(
    (sample) => sample.cassetteSerialNumber === serialNumber && sample.id !== sampleId,
  );

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleScan(text) {
    setIsScanning(false);
    fieldProps.onChange(text);
  }

  return (
    <>
      <TextField
        label="Cassette serial number"
        hint={matchingSample && `Sample ${matchingSample.sampleCode} has the same number.`}
        autoCapitalize="characters"
        autoCorrect={false}
        right={
          <IconButton
            icon="barcode-outline"
            color="primary"
            label="Scan barcode"
            onPress={openScanner}
          />
        }
        {...fieldProps}
      />
      <ScannerModal
        isVisible={isScanning}
        title="Scan the cassette"
        hint="Hold the barcode inside the frame."
        barcodeTypes={CASSETTE_BARCODE_TYPES}
        onScan={handleScan}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

export default memo(CassetteField);
