import { StyleSheet, View } from "react-native";

import { formatFindingName } from "../../domain/results/formatFinding";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import PagedList from "../ui/PagedList";
import FindingValue from "./FindingValue";

const FIRST_PAGE_FINDING_COUNT = 6;

function renderFinding(finding, index) {
  return (
    <View key={index} accessible style={styles.row}>
      <AppText variant="detail" style={styles.name}>
        {formatFindingName(finding) || "Result"}
      </AppText>
      <FindingValue finding={finding} variant="label" />
    </View>
  );
}

/** The layers or taxa of one sample, one per line. */
export default function FindingList({ findings }) {
  return (
    <PagedList
      rows={findings}
      renderRow={renderFinding}
      firstPageSize={FIRST_PAGE_FINDING_COUNT}
      Container={View}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
