import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatAreaQuantity, MATERIAL_CLASS_LABELS } from "../../domain/homogeneousAreas";
import { SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import AreaProgressChip from "./AreaProgressChip";

/** `progress` is an item of `getSamplingProgress`. */
export default function AreaRow({ progress, canAddSample }) {
  const navigation = useNavigation();
  const { area } = progress;
  const params = { inspectionId: area.inspectionId, homogeneousAreaId: area.id };
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={area.description}
          subtitle={joinParts([
            area.code,
            MATERIAL_CLASS_LABELS[area.materialClass],
            formatAreaQuantity(area),
          ])}
          right={null}
          onPress={() => navigation.navigate("AreaEditor", params)}
        >
          <View style={styles.chip}>
            <AreaProgressChip progress={progress} />
          </View>
        </ListRow>
      </View>
      {canAddSample && !area.isAssumed && (
        <IconButton
          icon={progress.isComplete ? "add-circle-outline" : "add-circle"}
          size={36}
          color="primary"
          label={`Add a sample of ${area.code}`}
          onPress={() => navigation.navigate("SampleEditor", params)}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
  chip: { flexDirection: "row", marginTop: SPACING.sm },
  addButton: { width: 64, height: 64 },
});
