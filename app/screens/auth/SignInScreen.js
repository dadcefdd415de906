import { StyleSheet, View } from "react-native";

import BrandScreen from "../../../components/account/BrandScreen";
import SignInForm from "../../../components/account/SignInForm";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import { useSession } from "../../../context/SessionContext";
import { SPACING } from "../../../styles/theme";

// The no-break spaces keep the second sentence on one line.
const TAGLINE = "Inspect, sample and order from the lab. With\u00A0or\u00A0without\u00A0signal.";

export default function SignInScreen({ navigation }) {
  const { signIn } = useSession();
  return (
    <BrandScreen title="Labbound" message={TAGLINE}>
      <SignInForm onSubmit={signIn} />
      <Button
        title="Use a sign-in code"
        variant="secondary"
        onPress={() => navigation.navigate("CodeSignIn")}
      />
      <View style={styles.newAccount}>
        <AppText variant="detail" color="mutedText">
          New here?
        </AppText>
        <Button
          title="Create an account"
          variant="link"
          onPress={() => navigation.navigate("CreateAccount")}
        />
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  newAccount: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.xs,
  },
});
