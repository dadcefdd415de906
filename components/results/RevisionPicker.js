import Banner from "../ui/Banner";
import FilterChips from "../ui/FilterChips";

/** Selects a revision of an amended order, and shows the related `amendmentReason`. */
export default function RevisionPicker({ order, revision, onChange }) {
  const options = order.reports
    .map((report) => ({
      value: report.revision,
      label: `Revision ${report.revision} · ${report.revision === order.revision ? "current" : "superseded"}`,
    }))
    .reverse();
  const isSuperseded = revision < order.revision;
  const amendmentRevision = isSuperseded ? revision + 1 : revision;
  const { amendmentReason } = order.reports.find((report) => report.revision === amendmentRevision);
  return (
    <>
      <FilterChips label="Revision" options={options} value={revision} onChange={onChange} />
      <Banner
        tone={isSuperseded ? "warning" : "info"}
        icon={isSuperseded ? "time-outline" : "create-outline"}
        title={isSuperseded ? `Superseded by revision ${amendmentRevision}` : "Amended report"}
        message={amendmentReason}
      />
    </>
  );
}
