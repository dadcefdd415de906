import Banner from "../ui/Banner";

/** Explains why `subject`, such as "this sample", is read-only in a colleague's inspection. */
export default function OwnerOnlyBanner({ inspection, subject }) {
  return (
    <Banner
      icon="lock-closed-outline"
      message={`Only ${inspection.inspectorName} can change ${subject}.`}
    />
  );
}
