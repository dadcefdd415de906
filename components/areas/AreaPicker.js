import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  formatAreaName,
  formatSamplingProgress,
  getSamplingProgress,
} from "../../domain/homogeneousAreas";
import { SPACING, TOUCH_TARGET } from "../../styles/theme";
import FieldFrame from "../form/FieldFrame";
import PickerButton from "../form/PickerButton";
import Chip from "../ui/Chip";
import SearchSheet from "../ui/SearchSheet";
import AreaProgressChip from "./AreaProgressChip";
import NoAreasState from "./NoAreasState";

function buildAreaOption(progress) {
  return {
    value: progress.area.id,
    label: formatAreaName(progress.area),
    description: formatSamplingProgress(progress),
    icon: progress.isComplete ? "checkmark" : "layers-outline",
    tone: progress.isComplete ? "success" : "asbestos",
  };
}

/** Picks a sample's homogeneous area. Suggests the next one at the minimum sample count. */
export default function AreaPicker({
  inspectionId,
  areas,
  samples,
  areaId,
  isNewSample,
  onSelect,
  onClear,
}) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const progressList = useMemo(() => getSamplingProgress(areas, samples), [areas, samples]);
  const options = useMemo(() => progressList.map(buildAreaOption), [progressList]);
  const progress = progressList.find(({ area }) => area.id === areaId);
  const nextArea = progressList.find(({ isComplete }) => !isComplete)?.area;
  const shouldSuggestNextArea = isNewSample && progress?.isComplete;

  function openAreaEditor() {
    navigation.navigate("AreaEditor", { inspectionId });
  }

  return (
    <FieldFrame label="Homogeneous area">
      <PickerButton
        label="Homogeneous area"
        text={progress && formatAreaName(progress.area)}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {progress && (
        <View style={styles.chips}>
          <AreaProgressChip progress={progress} />
          {shouldSuggestNextArea && nextArea && (
            <Chip
              tone="info"
              icon="arrow-forward"
              label={`Go to ${nextArea.code}`}
              onPress={() => onSelect(nextArea)}
            />
          )}
          {shouldSuggestNextArea && !nextArea && (
            <Chip tone="info" icon="add" label="New area" onPress={openAreaEditor} />
          )}
        </View>
      )}
      {isOpen && (
        <SearchSheet
          isVisible
          title="Homogeneous area"
          noun="areas"
          options={options}
          value={areaId}
          empty={<NoAreasState />}
          createTitle="Add area"
          onCreate={openAreaEditor}
          onSelect={(selectedId) => onSelect(areas.find((area) => area.id === selectedId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The height is the same with or without a button, which prevents a layout shift.
  chips: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.sm,
  },
});
