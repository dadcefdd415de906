import { View } from "react-native";

import { summarizeRow } from "../../domain/forms/rows";
import { isPositiveXrfReading } from "../../domain/forms/xrfReadings";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

function RowReading({ row, reading }) {
  if (row.hasError) {
    return <Chip label="Check" tone="danger" icon="alert-circle" />;
  }
  if (isPositiveXrfReading(row)) {
    return <Chip label={joinParts(["Positive", reading])} tone="danger" />;
  }
  return (
    <AppText variant="label" isTabular>
      {reading}
    </AppText>
  );
}

/** One evaluated `row` of a repeating `section`, in a list. */
export default function AnswerRow({ section, row, onPress }) {
  const styles = useStyles();
  const { title, reading, details } = summarizeRow(section, row);

  return (
    <ListRow
      title={title}
      subtitle={details}
      left={
        <View style={styles.numberTile}>
          <AppText variant="label" color="neutral" isTabular>
            {row.number}
          </AppText>
        </View>
      }
      chip={(row.hasError || reading) && <RowReading row={row} reading={reading} />}
      chipPosition="title"
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  numberTile: {
    minWidth: 36,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: tones.neutral.fill,
  },
}));
