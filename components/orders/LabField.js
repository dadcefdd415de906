import { useState } from "react";

import FieldError from "../form/FieldError";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SearchSheet from "../ui/SearchSheet";

function buildLabOption(lab) {
  return {
    value: lab.id,
    label: lab.name,
    description: lab.accreditations.join(", "),
    icon: "flask-outline",
  };
}

export default function LabField({ lab, labs, error, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasChoice = labs.length > 1;

  return (
    <>
      <ListCard>
        <ListRow
          icon="flask-outline"
          title={lab?.name ?? "Lab"}
          subtitle={lab ? lab.accreditations.join(", ") : "Where these samples go"}
          right={
            hasChoice && (
              <AppText variant="label" color="primary">
                {lab ? "Change" : "Choose"}
              </AppText>
            )
          }
          onPress={hasChoice ? () => setIsSheetOpen(true) : undefined}
        />
      </ListCard>
      <FieldError message={error} />
      <SearchSheet
        isVisible={isSheetOpen}
        title="Send to"
        noun="labs"
        options={labs.map(buildLabOption)}
        value={lab?.id}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
