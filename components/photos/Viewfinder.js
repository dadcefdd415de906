import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { buildWatermarkLines } from "../../domain/watermark";
import { useNow } from "../../hooks/useNow";
import { createThemedStyles } from "../../styles/theme";
import Watermark from "./Watermark";
import ZoomControl from "./ZoomControl";

// iOS crops the picture to the shape of the view, and 3:4 is the shape of the sensor.
const ASPECT_RATIO = 3 / 4;

function LiveWatermark({ watermark, shortEdge }) {
  const time = useNow(1000);
  return <Watermark lines={buildWatermarkLines({ ...watermark, time })} shortEdge={shortEdge} />;
}

/**
 * The live picture with the watermark that it would get, or `reviewedCapture` above it. The camera
 * stays mounted during the review so that it is ready for the next capture.
 */
export default function Viewfinder({
  watermark,
  reviewedCapture,
  isCameraMounted,
  ...cameraProps
}) {
  const { CameraView } = useServices().camera;
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [containerSize, setContainerSize] = useState(windowSize);
  const [zoomPercent, setZoomPercent] = useState(0);
  const width = Math.min(containerSize.width, containerSize.height * ASPECT_RATIO);

  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <View style={{ width, aspectRatio: ASPECT_RATIO }}>
        {isCameraMounted && (
          <CameraView {...cameraProps} zoom={zoomPercent / 100} style={StyleSheet.absoluteFill} />
        )}
        {reviewedCapture ? (
          <View style={[StyleSheet.absoluteFill, styles.review]}>
            <Image
              accessible
              accessibilityLabel="The photo you just took"
              source={{ uri: reviewedCapture.imageUri }}
              contentFit="contain"
              contentPosition="bottom"
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
            <Watermark lines={reviewedCapture.watermarkLines} shortEdge={width} />
          </View>
        ) : (
          <>
            <ZoomControl percent={zoomPercent} onChange={setZoomPercent} />
            <LiveWatermark watermark={watermark} shortEdge={width} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  review: { backgroundColor: colors.media },
}));
