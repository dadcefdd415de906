import { FlashList } from "@shopify/flash-list";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useGuardedAction } from "../../hooks/useGuardedAction";
import { useSamplesById } from "../../hooks/useSamples";
import { useSyncNow } from "../../hooks/useSyncStatus";
import { CONTENT_COLUMN, SPACING } from "../../styles/theme";
import PhotoTile from "./PhotoTile";

const NO_POSITION_ANCHOR = { disabled: true };

export default function PhotoGrid({ inspectionId, items, isOwner, header, empty }) {
  const samplesById = useSamplesById(inspectionId);
  const refresh = useGuardedAction(useSyncNow());
  const isTablet = useWindowDimensions().width >= CONTENT_COLUMN.maxWidth;

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        numColumns={isTablet ? 3 : 2}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <PhotoTile item={item} sample={samplesById.get(item.sampleId)} isOwner={isOwner} />
        )}
        ListHeaderComponent={header && <View style={styles.inset}>{header}</View>}
        ListEmptyComponent={<View style={styles.inset}>{empty}</View>}
        onRefresh={() => refresh.runAction()}
        refreshing={refresh.isRunning}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

// Each tile has half of the gap as its margin.
const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1 },
  content: { padding: SPACING.lg - SPACING.md / 2 },
  inset: { padding: SPACING.md / 2 },
});
