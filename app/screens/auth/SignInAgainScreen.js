import FormIntro from "../../../components/account/FormIntro";
import SignInForm from "../../../components/account/SignInForm";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useSession } from "../../../context/SessionContext";

export default function SignInAgainScreen({ navigation }) {
  const { showSuccess } = useFeedback();
  const { user, signIn } = useSession();

  async function handleSubmit(credentials) {
    await signIn(credentials);
    showSuccess("Signed in");
    if (navigation.isFocused()) {
      navigation.goBack();
    }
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
