import { useNavigation } from "@react-navigation/native";

import TextField from "../../../components/form/TextField";
import GpsPinField from "../../../components/sites/GpsPinField";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { validateSite } from "../../../domain/sites";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useForm } from "../../../hooks/useForm";
import { useSite, useSiteActions } from "../../../hooks/useSites";

function SiteForm({ site, initialName, isForInspection }) {
  const navigation = useNavigation();
  const { createSite, updateSite } = useSiteActions();
  const form = useForm({
    initialValues: {
      name: site?.name ?? initialName,
      address: site?.address ?? "",
      lat: site?.lat ?? null,
      lng: site?.lng ?? null,
      notes: site?.notes ?? "",
    },
    validate: validateSite,
    onSubmit: handleSubmit,
  });
  const closeEditor = useCloseEditor(form.isDirty);

  async function handleSubmit(values) {
    const savedSite = await (site ? updateSite(site.id, values) : createSite(values));
    const returnToSetup = () => navigation.popTo("InspectionSetup", { siteId: savedSite.id });
    closeEditor("Site saved", isForInspection ? returnToSetup : navigation.goBack);
  }

  return (
    <Screen
      title={site ? "Edit site" : "New site"}
      isEditor
      submitCount={form.submitCount}
      footer={<Button title="Save site" onPress={form.submit} />}
    >
      <Card>
        <TextField label="Name" isRequired autoCapitalize="words" {...form.getField("name")} />
        <TextField
          label="Address"
          isRequired
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          placeholder="Street, city, state and ZIP"
          autoCapitalize="words"
          {...form.getField("address")}
        />
        <GpsPinField lat={form.values.lat} lng={form.values.lng} onChange={form.setValues} />
      </Card>
      <Card>
        <TextField
          label="Notes"
          multiline
          placeholder="Access, parking, who to ask for"
          hint="Only your organization sees these. Labs never do."
          {...form.getField("notes")}
        />
      </Card>
    </Screen>
  );
}

/** With `isForInspection`, the saved site is selected on the inspection setup screen below. */
export default function SiteEditorScreen({ route }) {
  const { siteId = null, initialName = "", isForInspection = false } = route.params ?? {};
  const { site, isLoading } = useSite(siteId);

  if (siteId && !site) {
    return <RecordFallbackScreen noun="site" isLoading={isLoading} />;
  }
  return <SiteForm site={site} initialName={initialName} isForInspection={isForInspection} />;
}
