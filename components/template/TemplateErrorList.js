import { formatCount } from "../../utils/format";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

export default function TemplateErrorList({ errors, onSelect }) {
  return (
    <>
      <Banner
        tone="danger"
        message={`Fix ${formatCount(errors.length, "problem")} to see the preview.`}
      />
      <ListCard>
        {errors.map((error) => (
          <ListRow
            key={`${error.offset} ${error.message}`}
            title={`Line ${error.line}`}
            subtitle={error.message}
            onPress={() => onSelect(error)}
          />
        ))}
      </ListCard>
    </>
  );
}
