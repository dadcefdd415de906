import { Image, PixelRatio, StyleSheet, View } from "react-native";

import Watermark from "./Watermark";

/**
 * Lays out `image` with its watermark off-screen, one device pixel for each image pixel, so that a
 * capture of the view at `ref` has the size of the image.
 */
export default function WatermarkedPhoto({ ref, image, lines, onLoad, onError }) {
  const size = { width: image.width / PixelRatio.get(), height: image.height / PixelRatio.get() };
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} testID="watermarked-photo" collapsable={false} style={size}>
        <Image
          testID="watermarked-photo-image"
          source={{ uri: image.uri }}
          fadeDuration={0}
          onLoad={onLoad}
          onError={onError}
          style={size}
        />
        <Watermark lines={lines} shortEdge={Math.min(size.width, size.height)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", top: -10_000, left: -10_000 },
});
