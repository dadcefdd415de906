import EmailField from "../../../components/account/EmailField";
import PasswordField from "../../../components/account/PasswordField";
import FormIntro from "../../../components/form/FormIntro";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { MIN_PASSWORD_LENGTH, validateNewAccount } from "../../../domain/accounts";
import { useForm } from "../../../hooks/useForm";
import { useSubmitKey } from "../../../hooks/useSubmitKey";

export default function CreateAccountScreen() {
  const { createAccount } = useSession();
  const form = useForm({
    initialValues: { email: "", password: "" },
    validate: validateNewAccount,
    onSubmit: createAccount,
  });
  const submitKeyProps = useSubmitKey(form);

  return (
    <Screen
      title="Create an account"
      submitCount={form.submitCount}
      footer={<Button title="Create account" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <Card>
        <FormIntro
          icon="person-add-outline"
          message="Next you'll set up your organization, or join one with an invite code."
        />
        <EmailField {...form.getField("email")} />
        <PasswordField
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          {...form.getField("password")}
          {...submitKeyProps}
        />
      </Card>
    </Screen>
  );
}
