import { useNavigation } from "@react-navigation/native";

import { describePump, describeSample } from "../../domain/samples/describeSample";
import { formatDimensions, formatSampleQuantity } from "../../domain/samples/measurements";
import { getSampleTitle, hasPump, isSampleOrdered } from "../../domain/samples/types";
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
import UnsavedSampleChanges from "./UnsavedSampleChanges";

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
      <UnsavedSampleChanges sample={sample} />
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
            <PumpResults sample={sample} inspection={inspection} />
            <FlowDriftRow sample={sample} />
          </DetailCard>
        </>
      )}
      <SamplePhotos inspectionId={inspection.id} sampleId={sample.id} />
    </Screen>
  );
}
