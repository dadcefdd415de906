import { useNavigation } from "@react-navigation/native";
import unionBy from "lodash/unionBy";

import DateField from "../../../components/form/DateField";
import LicensePicker from "../../../components/inspections/LicensePicker";
import SpecialtyField from "../../../components/inspections/SpecialtyField";
import SitePickerField from "../../../components/sites/SitePickerField";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { useServices } from "../../../context/ServicesContext";
import { validateInspectionSetup } from "../../../domain/inspections";
import { isLicenseValidOn } from "../../../domain/licenses";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useForm } from "../../../hooks/useForm";
import { useInspection, useInspectionActions } from "../../../hooks/useInspections";
import { useMyLicenses } from "../../../hooks/useLicenses";
import { useSite } from "../../../hooks/useSites";
import { getCalendarDate } from "../../../utils/format";

/** With an `inspection`, only its date and licenses can change. */
function SetupForm({ inspection, site }) {
  const navigation = useNavigation();
  const { getTime } = useServices();
  const { createInspection, updateInspectionSetup } = useInspectionActions();
  // An attached copy stays listed after its license is deleted from the profile.
  const availableLicenses = unionBy(useMyLicenses().licenses, inspection?.licenses, "id");

  function buildSetup({ specialty, date, licenseIds }) {
    const licenses = availableLicenses.filter(
      (license) => licenseIds.includes(license.id) && isLicenseValidOn(license, date),
    );
    return { site, specialty, date, licenses };
  }

  const form = useForm({
    initialValues: {
      specialty: inspection?.specialty ?? null,
      date: inspection?.date ?? getCalendarDate(getTime()),
      licenseIds: inspection?.licenseIds ?? [],
    },
    validate: (values) => validateInspectionSetup(buildSetup(values)),
    onSubmit: inspection ? handleUpdate : handleCreate,
  });
  const closeEditor = useCloseEditor(Boolean(inspection) && form.isDirty);
  const setup = buildSetup(form.values);

  async function handleCreate(values) {
    const { id: inspectionId } = await createInspection(buildSetup(values));
    navigation.replace("Inspection", { inspectionId });
  }

  async function handleUpdate(values) {
    await updateInspectionSetup(inspection.id, buildSetup(values));
    closeEditor("Inspection saved");
  }

  return (
    <Screen
      title={inspection ? "Date and licenses" : "New inspection"}
      subtitle={inspection && site.name}
      isEditor
      submitCount={form.submitCount}
      footer={<Button title={inspection ? "Save" : "Start inspection"} onPress={form.submit} />}
    >
      <Card>
        {!inspection && (
          <>
            <SitePickerField
              site={site}
              error={form.errors.site}
              onSelect={(siteId) => navigation.setParams({ siteId })}
              onCreate={(initialName) =>
                navigation.navigate("SiteEditor", { initialName, isForInspection: true })
              }
            />
            <SpecialtyField {...form.getField("specialty")} />
          </>
        )}
        <DateField label="Date" isRequired {...form.getField("date")} />
      </Card>
      <LicensePicker
        licenses={availableLicenses}
        selectedIds={setup.licenses.map((license) => license.id)}
        date={setup.date}
        specialty={setup.specialty}
        onChange={(licenseIds) => form.setValue("licenseIds", licenseIds)}
      />
    </Screen>
  );
}

/** The chosen site is the route's `siteId`, so that the site editor can set it to a new site. */
export default function InspectionSetupScreen({ route }) {
  const { siteId = null, inspectionId = null } = route.params ?? {};
  const { inspection, siteName, isLoading } = useInspection(inspectionId);
  const { site: chosenSite } = useSite(siteId);

  if (inspectionId && !inspection) {
    return <RecordFallbackScreen noun="inspection" isLoading={isLoading} />;
  }
  const site = inspection ? { id: inspection.siteId, name: siteName } : chosenSite;
  return <SetupForm inspection={inspection} site={site} />;
}
