import AccessCodeField from "../../../components/account/AccessCodeField";
import NameField from "../../../components/account/NameField";
import FormIntro from "../../../components/form/FormIntro";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { validateInviteRedemption } from "../../../domain/accounts";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useForm } from "../../../hooks/useForm";
import { useSubmitKey } from "../../../hooks/useSubmitKey";

export default function JoinOrganizationScreen() {
  const { redeemInvite } = useSession();
  const form = useForm({
    initialValues: { displayName: "", code: "" },
    validate: validateInviteRedemption,
    onSubmit: redeemInvite,
  });
  const submitKeyProps = useSubmitKey(form);
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      title="Join an organization"
      submitCount={form.submitCount}
      footer={
        <Button title="Join organization" isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Card>
        <FormIntro
          icon="ticket-outline"
          message="The organization's admin sends you the code. It works once."
        />
        <NameField {...form.getField("displayName")} />
        <AccessCodeField label="Invite code" {...form.getField("code")} {...submitKeyProps} />
      </Card>
    </Screen>
  );
}
