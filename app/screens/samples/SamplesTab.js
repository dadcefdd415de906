import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import AreaList from "../../../components/areas/AreaList";
import SampleList from "../../../components/samples/SampleList";
import Button from "../../../components/ui/Button";
import Screen from "../../../components/ui/Screen";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { useHomogeneousAreas } from "../../../hooks/useHomogeneousAreas";
import { useInspection } from "../../../hooks/useInspections";
import { useSamples } from "../../../hooks/useSamples";
import { buildOptions } from "../../../utils/format";

const VIEW_OPTIONS = buildOptions({ samples: "Samples", areas: "Areas" });
const VIEWS = {
  samples: { List: SampleList, addTitle: "Add sample", editorRoute: "SampleEditor" },
  areas: { List: AreaList, addTitle: "Add area", editorRoute: "AreaEditor" },
};

export default function SamplesTab({ inspectionId }) {
  const navigation = useNavigation();
  const { inspection, isOwner } = useInspection(inspectionId);
  const { samples, isLoading: isLoadingSamples } = useSamples(inspectionId);
  const { areas, isLoading: isLoadingAreas } = useHomogeneousAreas(inspectionId);
  const [viewName, setViewName] = useState("samples");
  if (!inspection) {
    return null;
  }

  const { List, addTitle, editorRoute } = VIEWS[viewName];
  return (
    <Screen
      hasHeader={false}
      isScrollable={false}
      toolbar={
        inspection.specialty === "asbestos" && (
          <SegmentedControl
            label="Show"
            options={VIEW_OPTIONS}
            value={viewName}
            onChange={setViewName}
          />
        )
      }
      footer={
        isOwner && (
          <Button
            title={addTitle}
            icon="add"
            onPress={() => navigation.navigate(editorRoute, { inspectionId })}
          />
        )
      }
    >
      <List
        inspection={inspection}
        isOwner={isOwner}
        samples={samples}
        areas={areas}
        isLoading={isLoadingSamples || isLoadingAreas}
      />
    </Screen>
  );
}
