import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import DateField from "../../../components/form/DateField";
import TextField from "../../../components/form/TextField";
import LicenseHolderField from "../../../components/licenses/LicenseHolderField";
import LicenseKindField from "../../../components/licenses/LicenseKindField";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import DeleteButton from "../../../components/ui/DeleteButton";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { isLicenseValidOn, validateLicense } from "../../../domain/licenses";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useForm } from "../../../hooks/useForm";
import { useLicense, useLicenseActions } from "../../../hooks/useLicenses";
import { useMember } from "../../../hooks/useMembers";
import { useToday } from "../../../hooks/useNow";

const EMPTY_LICENSE = { kind: "", number: "", issuer: "", expiresOn: null };

function LicenseFields({ form, hasHolderField }) {
  const today = useToday();
  const isExpired = form.values.expiresOn !== null && !isLicenseValidOn(form.values, today);

  return (
    <Card>
      {hasHolderField && <LicenseHolderField {...form.getField("memberId")} />}
      <LicenseKindField {...form.getField("kind")} />
      <TextField
        label="License number"
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getField("number")}
      />
      <TextField
        label="Issued by"
        isLastInput
        isRequired
        placeholder="State agency or EPA"
        autoCapitalize="words"
        {...form.getField("issuer")}
      />
      <DateField label="Expiration date" isRequired {...form.getField("expiresOn")} />
      {isExpired && (
        <Banner message="This license has expired, so it can't be attached to a new inspection." />
      )}
    </Card>
  );
}

function LicenseForm({ license, memberId }) {
  const isOwn = useSession().user.uid === memberId;
  const { member: holder } = useMember(isOwn ? null : memberId);
  const { saveLicense, deleteLicense } = useLicenseActions();
  const form = useForm({
    initialValues: license ?? { ...EMPTY_LICENSE, memberId },
    validate: validateLicense,
    onSubmit: handleSubmit,
  });
  const closeEditor = useCloseEditor(form.isDirty);
  const ScreenFrame = isOwn ? Screen : AdminOnlyScreen;

  async function handleSubmit(values) {
    await saveLicense(values);
    closeEditor("License saved");
  }

  async function handleDelete() {
    await deleteLicense(license);
    closeEditor();
  }

  return (
    <ScreenFrame
      title={license ? "Edit license" : "New license"}
      subtitle={holder?.displayName}
      isEditor
      submitCount={form.submitCount}
      footer={<Button title="Save license" onPress={form.submit} />}
    >
      <LicenseFields form={form} hasHolderField={memberId === null} />
      {license && (
        <DeleteButton
          noun="license"
          question={`Delete ${license.kind} ${license.number}?`}
          message="Inspections that already list this license keep it."
          onDelete={handleDelete}
        />
      )}
    </ScreenFrame>
  );
}

/** A new license belongs to `memberId`, by default the signed-in member. Null lets an admin choose. */
export default function LicenseEditorScreen({ route }) {
  const { user } = useSession();
  const { licenseId = null, memberId = user.uid } = route.params ?? {};
  const { license, isLoading } = useLicense(licenseId);

  if (licenseId && !license) {
    return <RecordFallbackScreen noun="license" isLoading={isLoading} />;
  }
  return <LicenseForm license={license} memberId={license?.memberId ?? memberId} />;
}
