import AppText from "../ui/AppText";
import FieldError from "./FieldError";

/** A field's `error`, or its `hint` while there is no error. */
export default function FieldMessage({ error, hint }) {
  return (
    <>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      )}
    </>
  );
}
