import { Text, View } from "react-native";

import { FONTS, useTheme } from "../../styles/theme";

const FONT_SIZE_PER_SHORT_EDGE = 1 / 32;

/** The stamp in the bottom-left corner of a picture whose shorter edge is `shortEdge` points. */
export default function Watermark({ lines, shortEdge }) {
  const { colors } = useTheme();
  const fontSize = shortEdge * FONT_SIZE_PER_SHORT_EDGE;
  const margin = fontSize * 0.8;
  const boxStyle = {
    position: "absolute",
    left: margin,
    bottom: margin,
    maxWidth: shortEdge - 2 * margin,
    paddingHorizontal: margin,
    paddingVertical: fontSize * 0.6,
    borderRadius: fontSize / 2,
    backgroundColor: colors.mediaScrim,
  };
  const textStyle = {
    color: colors.onMedia,
    fontFamily: FONTS.medium,
    fontSize,
    fontVariant: ["tabular-nums"],
    lineHeight: fontSize * 1.45,
  };

  return (
    <View style={boxStyle}>
      <Text allowFontScaling={false} style={textStyle}>
        {lines.join("\n")}
      </Text>
    </View>
  );
}
