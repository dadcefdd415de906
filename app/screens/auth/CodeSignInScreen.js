import AccessCodeField from "../../../components/account/AccessCodeField";
import FormIntro from "../../../components/form/FormIntro";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { validateSignInCode } from "../../../domain/accounts";
import { useForm } from "../../../hooks/useForm";
import { useSubmitKey } from "../../../hooks/useSubmitKey";

export default function CodeSignInScreen() {
  const { signInWithCode } = useSession();
  const form = useForm({
    initialValues: { code: "" },
    validate: validateSignInCode,
    onSubmit: signInWithCode,
  });
  const submitKeyProps = useSubmitKey(form);

  return (
    <Screen
      title="Use a sign-in code"
      submitCount={form.submitCount}
      footer={<Button title="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <Card>
        <FormIntro
          icon="phone-portrait-outline"
          message="On a device where you're signed in, open Profile and tap “Sign in on another device”."
        />
        <AccessCodeField label="Sign-in code" {...form.getField("code")} {...submitKeyProps} />
      </Card>
    </Screen>
  );
}
