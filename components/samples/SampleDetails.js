import { useNavigation } from "@react-navigation/native";

import { formatAreaName } from "../../domain/homogeneousAreas";
import {
  formatDimensions,
  formatFlow,
  formatSampleQuantity,
} from "../../domain/samples/measurements";
import {
  getSampleTitle,
  hasPump,
  isSampleOrdered,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
  SURFACE_TYPE_LABELS,
} from "../../domain/samples/types";
import { formatDateTime } from "../../utils/format";
import OwnerOnlyBanner from "../inspections/OwnerOnlyBanner";
import SamplePhotos from "../photos/SamplePhotos";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import CalculatedRow from "../ui/CalculatedRow";
import DetailCard from "../ui/DetailCard";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import FlowDriftRow from "./FlowDriftRow";
import PumpResults from "./PumpResults";

function describeSample(sample, area) {
  return {
    "Sample ID": sample.sampleCode,
    Type: SAMPLE_TYPE_LABELS[sample.type],
    Purpose: SAMPLE_PURPOSE_LABELS[sample.purpose],
    "Homogeneous area": area && formatAreaName(area),
    Location: sample.locationDesc,
    Material: sample.material,
    Surface: SURFACE_TYPE_LABELS[sample.surfaceType],
    "Cassette serial number": sample.cassetteSerialNumber,
    Collected: sample.collectedAt && formatDateTime(sample.collectedAt),
    Notes: sample.notes,
  };
}

function describePump({ flowLpm, postCalibrationFlowLpm, startAt, stopAt }) {
  return {
    "Flow rate": flowLpm && formatFlow(flowLpm),
    "Post-calibration flow": postCalibrationFlowLpm && formatFlow(postCalibrationFlowLpm),
    Start: startAt && formatDateTime(startAt),
    Stop: stopAt && formatDateTime(stopAt),
  };
}

/** The read-only view of an ordered sample or a colleague's. */
export default function SampleDetails({ inspection, siteName, isOwner, sample, area }) {
  const navigation = useNavigation();

  function openCamera() {
    navigation.navigate("Camera", { inspectionId: inspection.id, sampleId: sample.id });
  }

  function openOrder() {
    navigation.navigate("OrderDetail", { orderId: sample.orderId });
  }

  return (
    <Screen
      title={getSampleTitle(sample)}
      subtitle={siteName}
      headerBadge={null}
      headerAction={
        isOwner && <IconButton icon="camera-outline" label="Take a photo" onPress={openCamera} />
      }
      footer={isSampleOrdered(sample) && <Button title="View order" onPress={openOrder} />}
    >
      {isOwner ? (
        <Banner
          icon="lock-closed-outline"
          message="This sample is in a lab order, so it can't be changed."
        />
      ) : (
        <OwnerOnlyBanner inspection={inspection} subject="this sample" />
      )}
      <DetailCard valuesByLabel={describeSample(sample, area)}>
        {Boolean(sample.areaCm2) && (
          <CalculatedRow
            label="Area"
            inputs={formatDimensions(sample)}
            value={formatSampleQuantity(sample)}
          />
        )}
      </DetailCard>
      {hasPump(sample) && (
        <>
          <SectionHeader title="Pump" />
          <DetailCard valuesByLabel={describePump(sample)}>
            <PumpResults sample={sample} specialty={inspection.specialty} />
            <FlowDriftRow sample={sample} />
          </DetailCard>
        </>
      )}
      <SamplePhotos inspectionId={inspection.id} sampleId={sample.id} />
    </Screen>
  );
}
