import { describeAnalysis } from "../../domain/labs";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { formatCount } from "../../utils/format";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** The collapsible list of a lab's `analyses` in one specialty. `onRemove` receives an array. */
export default function AnalysisGroup({
  specialty,
  analyses,
  isExpanded,
  onToggle,
  onEdit,
  onRemove,
}) {
  const label = SPECIALTY_LABELS[specialty];
  return (
    <ListCard>
      <ListRow
        aria-expanded={isExpanded}
        icon={SPECIALTY_ICONS[specialty]}
        tone={specialty}
        title={label}
        subtitle={formatCount(analyses.length, "analysis", "analyses")}
        right={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="mutedText" />
        }
        onPress={onToggle}
      />
      {isExpanded &&
        analyses.map((analysis) => (
          <ListRow
            key={analysis.code}
            title={analysis.name}
            subtitle={describeAnalysis(analysis)}
            onPress={() => onEdit(analysis)}
          />
        ))}
      {isExpanded && (
        <Button
          title="Remove all"
          label={`Remove all ${label} analyses`}
          variant="link"
          onPress={() => onRemove(analyses)}
        />
      )}
    </ListCard>
  );
}
