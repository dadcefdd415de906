import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { useTheme } from "../../styles/theme";
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from "../../utils/brandMark";

const MARK_TO_TILE_RATIO = 0.72;

/** The app's mark on its blue tile or, given a theme `color` name, the bare mark in that color. */
export default function BrandMark({ size = 44, color }) {
  const { colors } = useTheme();
  const markSize = color ? size : size * MARK_TO_TILE_RATIO;
  const tileStyle = { borderRadius: size / 4, backgroundColor: colors.brandTile };
  return (
    <View
      aria-hidden
      style={[styles.container, { width: size, height: size }, !color && tileStyle]}
    >
      <Svg width={markSize} height={markSize} viewBox={BRAND_MARK_VIEW_BOX}>
        <Path d={BRAND_MARK_PATH} fill={colors[color ?? "onBrand"]} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
