import Ionicons from "@expo/vector-icons/Ionicons";

import { getColor, useTheme } from "../../styles/theme";

/** A decorative Ionicons glyph. `color` is a key of the theme's colors or a tone. */
export default function Icon({ name, size = 22, color = "text", style }) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={getColor(theme, color)} style={style} />
  );
}
