import { object } from "yup";

import { getSchemaErrors, notesSchema } from "../validation";

const receiptSchema = object({ receivedNote: notesSchema });

export function validateReceipt({ receivedNote }) {
  return getSchemaErrors(receiptSchema, { receivedNote });
}
