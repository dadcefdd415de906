import { View } from "react-native";

import { TABLES } from "../../database/core/tables";
import { useChildRows, useRow } from "../../hooks/useRows";
import { useTemplate } from "../../hooks/useTemplates";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import { formatCount } from "../../utils/format";
import AppText from "../ui/AppText";
import { findRowDifferences } from "./rowDifferences";

const MAX_DIFFERENCE_COUNT = 6;

function useCurrentRow({ table, rowId, inspectionId }) {
  const isChild = Boolean(TABLES[table].parentField);
  const { row } = useRow(table, isChild ? null : rowId);
  const { rows: siblings } = useChildRows(table, isChild ? inspectionId : null);
  return row ?? siblings.find((sibling) => sibling.id === rowId);
}

function VersionRow({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.version}>
      <AppText variant="detail" color="mutedText" style={styles.versionLabel}>
        {label}
      </AppText>
      <AppText variant="detail" weight="medium" style={styles.versionValue}>
        {value ?? "Empty"}
      </AppText>
    </View>
  );
}

/** Lists the fields in which the losing version of `conflict` differs from the current row. */
export default function VersionComparison({ conflict }) {
  const styles = useStyles();
  const { table, payload: replacedRow } = conflict;
  const currentRow = useCurrentRow(conflict);
  const { template } = useTemplate(replacedRow.specialty, replacedRow.templateVersion);
  const { rows: areas } = useChildRows("homogeneousAreas", conflict.inspectionId);
  const differences = currentRow
    ? findRowDifferences({ table, currentRow, replacedRow, template, areas })
    : [];
  const hiddenCount = differences.length - MAX_DIFFERENCE_COUNT;

  if (differences.length === 0) {
    return null;
  }
  return (
    <View style={styles.comparison}>
      {differences.slice(0, MAX_DIFFERENCE_COUNT).map(({ label, currentText, replacedText }) => (
        <View key={label}>
          <AppText variant="label">{label}</AppText>
          <VersionRow label="Current" value={currentText} />
          <VersionRow label="Replaced" value={replacedText} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="detail" color="mutedText">
          {`And ${formatCount(hiddenCount, "more difference")}`}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  comparison: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  version: { flexDirection: "row", gap: SPACING.sm },
  versionLabel: { minWidth: 68 },
  versionValue: { flex: 1, minWidth: 0 },
}));
