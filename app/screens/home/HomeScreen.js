import SignInBanner from "../../../components/account/SignInBanner";
import HomeFeed from "../../../components/home/HomeFeed";
import NotificationsButton from "../../../components/home/NotificationsButton";
import SetupChecklist from "../../../components/home/SetupChecklist";
import Button from "../../../components/ui/Button";
import LoadingState from "../../../components/ui/LoadingState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import { useHome } from "../../../hooks/useHome";
import { useSyncNow } from "../../../hooks/useSyncStatus";

function HomeContent() {
  const { isLoading, isEmpty, ...feed } = useHome();

  if (isLoading) {
    return <LoadingState />;
  }
  if (isEmpty) {
    return (
      <NoRecordsState
        icon="clipboard-outline"
        title={"Get ready for your\u00A0first\u00A0job"}
        message="Your inspections and lab orders will appear here."
      >
        <SetupChecklist />
      </NoRecordsState>
    );
  }
  return <HomeFeed {...feed} />;
}

export default function HomeScreen({ navigation }) {
  const syncNow = useSyncNow();
  return (
    <Screen
      title="Home"
      headerAction={<NotificationsButton />}
      onRefresh={syncNow}
      footer={
        <Button
          title="New inspection"
          icon="add"
          onPress={() => navigation.navigate("InspectionSetup")}
        />
      }
    >
      <SignInBanner />
      <HomeContent />
    </Screen>
  );
}
