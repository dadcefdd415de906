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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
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
          onPress={hasChoice ? () => setIsSheetVisible(true) : undefined}
        />
      </ListCard>
      <FieldError message={error} />
      <SearchSheet
        isVisible={isSheetVisible}
        title="Send to"
        noun="labs"
        options={labs.map(buildLabOption)}
        value={lab?.id}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
