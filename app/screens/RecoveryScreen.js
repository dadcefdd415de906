import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import EmptyState from "../../components/ui/EmptyState";
import { createThemedStyles, SPACING } from "../../styles/theme";

export default function RecoveryScreen({ onRestart }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title="This screen ran into a problem"
          message="Everything you saved is still on this phone and will sync as usual."
          actionTitle="Reopen Labbound"
          onAction={onRestart}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
}));
