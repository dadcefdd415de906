import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePhotoItems } from "../../hooks/usePhotos";
import { useShutter } from "../../hooks/useShutter";
import { useWatchedFix } from "../../hooks/useWatchedFix";
import { CONTENT_COLUMN, SPACING } from "../../styles/theme";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import GpsChip from "./GpsChip";
import MediaScreen from "./MediaScreen";
import ShutterBar from "./ShutterBar";
import TorchButton from "./TorchButton";
import Viewfinder from "./Viewfinder";

/** The camera, once it is permitted. `sample` is `{ id, sampleCode }` or null. */
export default function PhotoCamera({ inspection, sample, onError }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { fix, isLocationDenied } = useWatchedFix();
  const { items } = usePhotoItems(inspection.id);
  const shutter = useShutter({ cameraRef, inspection, sample, fix, photoCount: items.length });
  // On Android, a camera that starts on another screen unbinds this one permanently, so this one is
  // unmounted while covered. Unmounting during an exposure would cancel it.
  const isCameraMounted = isFocused || shutter.isBusy;
  if (!isCameraMounted && isReady) {
    setIsReady(false);
  }

  const headerActions = (
    <>
      <GpsChip fix={fix} isLocationDenied={isLocationDenied} />
      <TorchButton isOn={isTorchOn} color="onMedia" onChange={setIsTorchOn} />
    </>
  );

  return (
    <MediaScreen
      title={sample ? "Sample photo" : "Site photo"}
      subtitle={sample ? sample.sampleCode : inspection.number}
      headerActions={headerActions}
      onClose={navigation.goBack}
    >
      <Viewfinder
        ref={cameraRef}
        watermark={{ fix, inspectionNumber: inspection.number, sampleCode: sample?.sampleCode }}
        reviewedCapture={shutter.reviewedCapture}
        isCameraMounted={isCameraMounted}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <View style={styles.controls}>
        {shutter.reviewedCapture ? (
          <ButtonRow>
            <Button title="Retake" variant="onMedia" onPress={shutter.retakePhoto} />
            <Button title="Keep photo" onPress={shutter.keepPhoto} />
          </ButtonRow>
        ) : (
          <ShutterBar
            items={items}
            isReady={isReady}
            isBusy={shutter.isBusy}
            onShutter={shutter.takePhoto}
            onDone={navigation.goBack}
          />
        )}
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...CONTENT_COLUMN,
    minHeight: 132,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
});
