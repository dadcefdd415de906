import { StyleSheet, View } from "react-native";

import BrandScreen from "../../../components/account/BrandScreen";
import SignInForm from "../../../components/account/SignInForm";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import { useSession } from "../../../context/SessionContext";
import { SPACING } from "../../../styles/theme";

export default function SignInScreen({ navigation }) {
  const { signIn } = useSession();
  return (
    <BrandScreen
      title="Labbound"
      message={"Inspect, sample and order from the lab.\nWith or without signal."}
    >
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
