import { StyleSheet, View } from "react-native";

import { RADIUS, useTheme } from "../../styles/theme";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "info" }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
