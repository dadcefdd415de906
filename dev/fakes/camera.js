import { createEmitter } from "../../utils/emitter";
import { createFakePermission } from "./permission";

/** The camera without its view. `showBarcode` emits a barcode event to the mounted view. */
export function createFakeCamera() {
  const barcodes = createEmitter();
  return {
    ...createFakePermission(),
    subscribeToBarcodes: barcodes.subscribe,
    showBarcode: barcodes.emit,
  };
}
