import { StyleSheet, View } from "react-native";

import BrandScreen from "../../../components/account/BrandScreen";
import SignInBanner from "../../../components/account/SignInBanner";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import { useSession } from "../../../context/SessionContext";
import { SPACING } from "../../../styles/theme";

export default function WelcomeScreen({ navigation }) {
  const { user, signOut } = useSession();
  return (
    <BrandScreen
      title="Welcome"
      message="Your sites, inspections and lab orders belong to an organization. Start one or join one."
    >
      <SignInBanner message="Sign in to finish setting up." />
      <ListCard>
        <ListRow
          icon="business-outline"
          title="Create an organization"
          subtitle="You'll be its admin"
          onPress={() => navigation.navigate("CreateOrganization")}
        />
        <ListRow
          icon="ticket-outline"
          title="Enter an invite code"
          subtitle="For inspectors and lab staff"
          onPress={() => navigation.navigate("JoinOrganization")}
        />
      </ListCard>
      <View style={styles.account}>
        <AppText variant="detail" color="mutedText" isCentered>
          Signed in as {user.email}
        </AppText>
        <View style={styles.links}>
          <Button title="Sign out" variant="link" onPress={signOut} />
          <Button
            title="Delete account"
            variant="link"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </View>
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: SPACING.md },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.xl,
  },
});
