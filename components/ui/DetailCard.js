import Card from "./Card";
import DetailRow from "./DetailRow";

/** A card with a read-only row for each entry of `valuesByLabel` that has a value. */
export default function DetailCard({ valuesByLabel, children }) {
  const entries = Object.entries(valuesByLabel).filter(([, value]) => value);
  return (
    <Card>
      {entries.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {children}
    </Card>
  );
}
