import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../context/SessionContext";
import Banner from "../ui/Banner";

/** Renders only while the session has `needsSignIn` set. */
export default function SignInBanner({
  message = "Your work is saved here and syncs once you sign in.",
}) {
  const navigation = useNavigation();
  const { needsSignIn } = useSession();

  if (!needsSignIn) {
    return null;
  }
  return (
    <Banner
      icon="key-outline"
      title="Your sign-in expired"
      message={message}
      actionTitle="Sign in again"
      onAction={() => navigation.navigate("SignInAgain")}
    />
  );
}
