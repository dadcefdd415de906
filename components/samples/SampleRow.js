import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { formatSampleQuantity } from "../../domain/samples/measurements";
import {
  getSampleTitle,
  isFieldBlank,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
  SURFACE_TYPE_LABELS,
} from "../../domain/samples/types";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

const TILES_BY_TYPE = {
  air: { icon: "cloud-outline", tone: "indoor_air" },
  bulk: { icon: "layers-outline", tone: "asbestos" },
  swab: { icon: "eyedrop-outline", tone: "mold" },
  tape: { icon: "bandage-outline", tone: "mold" },
  "dust-wipe": { icon: "hand-left-outline", tone: "lead" },
  "paint-chip": { icon: "color-fill-outline", tone: "lead" },
  water: { icon: "water-outline", tone: "info" },
  soil: { icon: "leaf-outline", tone: "mold" },
};
const FIELD_BLANK_TILE = { icon: "ellipse-outline", tone: "neutral" };

function describeSample({ sampleCode, type, surfaceType, material, purpose, locationDesc }) {
  const hasNamedSurface = surfaceType && surfaceType !== "other";
  const kindLabel = hasNamedSurface ? SURFACE_TYPE_LABELS[surfaceType] : SAMPLE_TYPE_LABELS[type];
  // Without a location, the purpose is already the row's title.
  const purposeLabel = purpose !== "routine" && locationDesc && SAMPLE_PURPOSE_LABELS[purpose];
  const lines = [joinParts([sampleCode, kindLabel]), joinParts([material, purposeLabel])];
  return lines.filter(Boolean).join("\n");
}

function SampleRow({ sample, isDuplicate }) {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const quantity = formatSampleQuantity(sample);
  const quantityText = quantity && (
    <AppText variant={isNarrowLayout ? "label" : "strong"} isTabular>
      {quantity}
    </AppText>
  );

  function openSample() {
    navigation.navigate("SampleEditor", { inspectionId: sample.inspectionId, sampleId: sample.id });
  }

  return (
    <ListRow
      {...(isFieldBlank(sample) ? FIELD_BLANK_TILE : TILES_BY_TYPE[sample.type])}
      title={getSampleTitle(sample)}
      subtitle={describeSample(sample)}
      chip={isDuplicate ? <Chip tone="danger" icon="copy-outline" label="Same ID" /> : quantityText}
      onPress={openSample}
    />
  );
}

export default memo(SampleRow);
