import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone, or when large system text leaves as little room as one. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
