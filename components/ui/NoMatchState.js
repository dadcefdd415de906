import EmptyState from "./EmptyState";

/** The result of a search or filter that matches nothing. `noun` is plural: "sites". */
export default function NoMatchState({ noun, onClear }) {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={`No ${noun} match`}
      message="Check the spelling or try fewer words."
      actionTitle={onClear && "Show all"}
      actionVariant="secondary"
      onAction={onClear}
    />
  );
}
