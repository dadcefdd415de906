import EmailField from "../../../components/account/EmailField";
import OnlineOnlyBanner from "../../../components/account/OnlineOnlyBanner";
import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import FormIntro from "../../../components/form/FormIntro";
import TextField from "../../../components/form/TextField";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import DetailRow from "../../../components/ui/DetailRow";
import { useSession } from "../../../context/SessionContext";
import { validateOrganizationDetails } from "../../../domain/accounts";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useForm } from "../../../hooks/useForm";
import { useOrganizationActions } from "../../../hooks/useMembers";

export default function OrganizationEditorScreen() {
  const { organization } = useSession();
  const { updateOrganization } = useOrganizationActions();
  const form = useForm({
    initialValues: {
      name: organization.name,
      contactEmail: organization.contactEmail ?? "",
      contactPhone: organization.contactPhone ?? "",
      address: organization.address ?? "",
    },
    validate: validateOrganizationDetails,
    onSubmit: handleSubmit,
  });
  const closeEditor = useCloseEditor(form.isDirty);

  async function handleSubmit(values) {
    await updateOrganization(values);
    closeEditor("Details saved");
  }

  return (
    <AdminOnlyScreen
      title="Organization"
      isEditor
      submitCount={form.submitCount}
      footer={<Button title="Save details" onPress={form.submit} />}
    >
      <OnlineOnlyBanner action="save these details" />
      <Card>
        <TextField
          label="Organization name"
          isRequired
          autoCapitalize="words"
          {...form.getField("name")}
        />
        <DetailRow label="Order number prefix" value={organization.orderNumberPrefix} />
      </Card>
      <Card>
        <FormIntro
          icon="call-outline"
          message="Printed on reports and on each new chain of custody, so labs can reach you."
        />
        <TextField
          label="Phone"
          inputMode="tel"
          autoComplete="tel"
          {...form.getField("contactPhone")}
        />
        <EmailField {...form.getField("contactEmail")} />
        <TextField label="Address" multiline autoCapitalize="words" {...form.getField("address")} />
      </Card>
    </AdminOnlyScreen>
  );
}
