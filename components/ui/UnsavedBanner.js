import Banner from "./Banner";

/** Leads to the draft of the record called `name`. `isStored` is false for a new record. */
export default function UnsavedBanner({ name, isStored, onContinue }) {
  return (
    <Banner
      tone="info"
      icon="create-outline"
      title={isStored ? "Unsaved changes" : "Not saved yet"}
      message={name}
      actionTitle="Continue"
      onAction={onContinue}
    />
  );
}
