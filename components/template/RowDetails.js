import { formatAnswer, NO_VALUE_TEXT } from "../../domain/forms/formatAnswer";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";

/** The visible answers of one evaluated `row`, read-only. */
export default function RowDetails({ row }) {
  const visibleStates = [...row.states.values()].filter((state) => state.isVisible);
  return (
    <Card>
      {visibleStates.map((state) => (
        <DetailRow
          key={state.field.key}
          label={state.field.label}
          value={formatAnswer(state) ?? NO_VALUE_TEXT}
        />
      ))}
    </Card>
  );
}
