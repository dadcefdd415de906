import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useZoomGesture } from "../../hooks/useZoomGesture";

export default function ZoomablePhoto({ photo, uri, onSwipe }) {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const fitScale = Math.min(frameSize.width / photo.width, frameSize.height / photo.height);
  const contentSize = { width: photo.width * fitScale, height: photo.height * fitScale };
  const { gesture, zoomStyle } = useZoomGesture({ contentSize, frameSize, onSwipe });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrameSize({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[contentSize, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={photo.caption ?? "Inspection photo"}
            source={{ uri }}
            allowDownscaling={false}
            cachePolicy="none"
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
