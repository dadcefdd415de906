import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

/** A card of numbered instructions. Each of `steps` is one sentence. */
export default function StepList({ steps }) {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="info">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  step: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: tones.info.fill,
  },
  text: { flex: 1 },
}));
