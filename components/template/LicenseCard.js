import { useNavigation } from "@react-navigation/native";

import { LICENSE_REQUIRED_MESSAGE } from "../../domain/forms/completion";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { formatDate } from "../../utils/format";
import FieldError from "../form/FieldError";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";

/** The first card of a form that cannot be completed until a license is attached. */
export default function LicenseCard({ inspection, isSubmitted }) {
  const navigation = useNavigation();
  const explanation =
    inspection.licenses.length === 0
      ? `${SPECIALTY_LABELS[inspection.specialty]} work needs your license on the record.`
      : `No attached license is valid on ${formatDate(inspection.date)}.`;

  return (
    <>
      <SectionHeader title="License" />
      <Card>
        <FieldError message={isSubmitted ? LICENSE_REQUIRED_MESSAGE : null} />
        <AppText variant="detail" color="mutedText">
          {explanation}
        </AppText>
        <Button
          title="Attach a license"
          icon="ribbon-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("InspectionSetup", { inspectionId: inspection.id })}
        />
      </Card>
    </>
  );
}
