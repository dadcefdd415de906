import { StyleSheet, View } from "react-native";

import { useUnsentWorkActions } from "../../hooks/useUnsentWork";
import { SPACING } from "../../styles/theme";
import ListRow from "../ui/ListRow";
import EntryActions from "./EntryActions";

const DISCARD_MESSAGE =
  "One unreadable change will be removed from this phone. Check your latest work, and enter anything that is missing again.";

export default function UnreadableRow({ entry }) {
  const { retryEntry } = useUnsentWorkActions();
  return (
    <View>
      <ListRow
        icon="help-circle-outline"
        tone="danger"
        title="Unreadable change"
        subtitle="This phone saved a change that it can't read back. Everything else still syncs."
      />
      <View style={styles.actions}>
        <EntryActions
          entry={entry}
          name="unreadable change"
          discardMessage={DISCARD_MESSAGE}
          actionTitle="Retry"
          onAction={() => retryEntry(entry)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
