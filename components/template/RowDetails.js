import Card from "../ui/Card";
import CalculatedField from "./CalculatedField";
import ReadOnlyAnswer from "./ReadOnlyAnswer";

/** The visible answers of one evaluated `row`, read-only. */
export default function RowDetails({ row }) {
  const visibleStates = [...row.states.values()].filter((state) => state.isVisible);
  return (
    <Card>
      {visibleStates.map((state) => {
        const Answer = state.field.formula ? CalculatedField : ReadOnlyAnswer;
        return <Answer key={state.field.key} state={state} />;
      })}
    </Card>
  );
}
