import { useState } from "react";

import OnlineOnlyBanner from "../../../components/account/OnlineOnlyBanner";
import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import RoleFields from "../../../components/admin/RoleFields";
import TextField from "../../../components/form/TextField";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import { useServices } from "../../../context/ServicesContext";
import { validateInvite } from "../../../domain/accounts";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useForm } from "../../../hooks/useForm";
import { useInviteActions } from "../../../hooks/useInvites";
import InviteCodeScreen from "./InviteCodeScreen";

function InviteForm({ onCreate }) {
  const { createId } = useServices();
  const { createInvite } = useInviteActions();
  // One ID for every attempt, so that a retry after a lost response leaves a single invite.
  const [inviteId] = useState(createId);
  const form = useForm({
    initialValues: { inviteeName: "", role: "inspector", labId: null },
    validate: validateInvite,
    onSubmit: handleSubmit,
  });
  useDiscardGuard(form.isDirty);

  async function handleSubmit(values) {
    const { code, expiresAt } = await createInvite({ ...values, inviteId });
    onCreate({ inviteeName: values.inviteeName.trim(), code, expiresAt });
  }

  return (
    <AdminOnlyScreen
      title="New invite"
      isEditor
      submitCount={form.submitCount}
      footer={<Button title="Create invite code" onPress={form.submit} />}
    >
      <OnlineOnlyBanner action="create an invite" />
      <Card>
        <TextField
          label="Their name"
          isLastInput
          isRequired
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getField("inviteeName")}
        />
        <RoleFields form={form} />
      </Card>
    </AdminOnlyScreen>
  );
}

export default function InviteEditorScreen() {
  const [invite, setInvite] = useState(null);
  if (invite) {
    return <InviteCodeScreen invite={invite} onInviteAnother={() => setInvite(null)} />;
  }
  return <InviteForm onCreate={setInvite} />;
}
