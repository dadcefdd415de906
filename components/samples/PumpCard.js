import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";
import PumpTimer from "./PumpTimer";
import StopPumpButton from "./StopPumpButton";

export default function PumpCard({ sample, canStop }) {
  const navigation = useNavigation();

  function openSample() {
    navigation.navigate("SampleEditor", { inspectionId: sample.inspectionId, sampleId: sample.id });
  }

  return (
    <Card isBrand style={styles.card}>
      <Touchable onPress={openSample} style={styles.summary}>
        <AppText variant="label" color="onBrand" numberOfLines={2}>
          {sample.locationDesc}
        </AppText>
        <AppText variant="caption" color="onBrandMuted" numberOfLines={2}>
          {sample.sampleCode}
        </AppText>
        <PumpTimer sample={sample} />
      </Touchable>
      {canStop && <StopPumpButton sample={sample} variant="onBrand" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  summary: { flex: 1 },
});
