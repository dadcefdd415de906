import { useSession } from "../../context/SessionContext";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { buildOptions } from "../../utils/format";
import FilterChips from "../ui/FilterChips";
import SearchBar from "../ui/SearchBar";

export const EMPTY_FILTER = { query: "", status: null, ownerId: null, specialty: null };

const SCOPE_OPTIONS = buildOptions({
  all: "All",
  own: "Mine",
  draft: "Drafts",
  completed: "Completed",
});
const SPECIALTY_OPTIONS = [
  { value: null, label: "Any specialty" },
  ...buildOptions(SPECIALTY_LABELS),
];

export default function InspectionFilters({ filter, onChange }) {
  const { member } = useSession();
  const scope = filter.ownerId ? "own" : (filter.status ?? "all");

  function handleScopeChange(nextScope) {
    const isStatus = nextScope === "draft" || nextScope === "completed";
    onChange({
      ...filter,
      status: isStatus ? nextScope : null,
      ownerId: nextScope === "own" ? member.id : null,
    });
  }

  return (
    <>
      <SearchBar
        label="Search inspections"
        placeholder="Site, number or inspector"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <FilterChips
        label="Show"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={handleScopeChange}
      />
      <FilterChips
        label="Specialty"
        options={SPECIALTY_OPTIONS}
        value={filter.specialty}
        onChange={(specialty) => onChange({ ...filter, specialty })}
      />
    </>
  );
}
