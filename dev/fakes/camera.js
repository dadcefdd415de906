import { createEmitter } from "../../utils/emitter";
import { createFakePermission } from "./permission";

/** The camera without its view. `showBarcode` holds a barcode in front of the mounted view. */
export function createFakeCamera() {
  const barcodes = createEmitter();
  return {
    ...createFakePermission(),
    subscribeToBarcodes: barcodes.subscribe,
    showBarcode: barcodes.emit,
  };
}
