import { useState } from "react";

import EmailField from "../../../components/account/EmailField";
import FormIntro from "../../../components/form/FormIntro";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { validatePasswordReset } from "../../../domain/accounts";
import { useCredentialActions } from "../../../hooks/useCredentialActions";
import { useForm } from "../../../hooks/useForm";
import { useSubmitKey } from "../../../hooks/useSubmitKey";

export default function PasswordResetScreen({ navigation, route }) {
  const { sendPasswordReset } = useCredentialActions();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useForm({
    initialValues: { email: route.params.email },
    validate: validatePasswordReset,
    onSubmit: handleSubmit,
  });
  const submitKeyProps = useSubmitKey(form);

  async function handleSubmit(values) {
    const email = values.email.trim();
    await sendPasswordReset(email);
    setRecipientEmail(email);
  }

  if (recipientEmail) {
    return (
      <Screen title="Reset password" footer={<Button title="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="mail-open-outline"
          tone="success"
          title="Check your email"
          message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
          actionTitle="Didn't get it? Try again"
          actionVariant="link"
          onAction={() => setRecipientEmail(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reset password"
      submitCount={form.submitCount}
      footer={
        <Button title="Send reset link" isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Card>
        <FormIntro icon="mail-outline" message="We'll email you a link to choose a new password." />
        <EmailField {...form.getField("email")} {...submitKeyProps} />
      </Card>
    </Screen>
  );
}
