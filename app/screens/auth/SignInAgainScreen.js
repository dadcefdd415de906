import SignInForm from "../../../components/account/SignInForm";
import FormIntro from "../../../components/form/FormIntro";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { useCloseEditor } from "../../../hooks/useCloseEditor";

export default function SignInAgainScreen() {
  const closeEditor = useCloseEditor(false);
  const { user, signIn } = useSession();

  async function handleSubmit(credentials) {
    await signIn(credentials);
    closeEditor("Signed in");
  }

  return (
    <Screen title="Sign in again" isEditor>
      <Card>
        <FormIntro
          icon="key-outline"
          message="Enter your password to reconnect. Nothing on this phone is lost."
        />
        <SignInForm fixedEmail={user.email} onSubmit={handleSubmit} />
      </Card>
    </Screen>
  );
}
