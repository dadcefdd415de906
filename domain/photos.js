import { object } from "yup";

import { getSchemaErrors, shortTextSchema } from "./validation";

const captionSchema = object({ caption: shortTextSchema });

export function validateCaption({ caption }) {
  return getSchemaErrors(captionSchema, { caption });
}
