import { View } from "react-native";

import { SPORE_UNIT } from "../../domain/results/sporeComparison";
import { createThemedStyles, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";

// The rest of the width holds the number at the end of the longest bar.
const MAX_BAR_PERCENT = 72;

function SporeBar({ count, maxValue, style }) {
  const styles = useStyles();
  const width = `${(count.value / maxValue) * MAX_BAR_PERCENT}%`;
  return (
    <View style={styles.row}>
      {count.value > 0 && <View style={[styles.bar, style, { width }]} />}
      <AppText variant="caption" color={count.value > 0 ? "text" : "mutedText"} isTabular>
        {count.text}
      </AppText>
    </View>
  );
}

function LegendItem({ label, style }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.bar, styles.swatch, style]} />
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

function describeTaxon({ taxon, indoor, outdoor }) {
  const indoorText = `${taxon}: ${indoor.text} indoors`;
  return outdoor ? `${indoorText}, ${outdoor.text} outdoors` : indoorText;
}

export default function SporeChart({ taxa, maxValue, outdoorSampleCount }) {
  const styles = useStyles();
  const outdoorLabel =
    outdoorSampleCount > 1 ? `Outdoors, mean of ${outdoorSampleCount}` : "Outdoors";
  return (
    <>
      <View style={styles.legend}>
        <LegendItem label="Indoors" style={styles.indoor} />
        {outdoorSampleCount > 0 && <LegendItem label={outdoorLabel} style={styles.outdoor} />}
        <AppText variant="caption" color="mutedText">
          {SPORE_UNIT}
        </AppText>
      </View>
      {taxa.map((row) => (
        <View
          key={row.taxon}
          accessible
          role="img"
          aria-label={describeTaxon(row)}
          style={styles.taxon}
        >
          <AppText variant="label">{row.taxon}</AppText>
          <SporeBar count={row.indoor} maxValue={maxValue} style={styles.indoor} />
          {row.outdoor && (
            <SporeBar count={row.outdoor} maxValue={maxValue} style={styles.outdoor} />
          )}
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs },
  taxon: { gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  bar: { minWidth: 3, height: 12, borderRadius: 3 },
  swatch: { width: 12 },
  indoor: { backgroundColor: colors.primary },
  // Outlined, so that the two series differ by more than color.
  outdoor: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: tones.neutral.fill },
}));
