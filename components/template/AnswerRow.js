import { View } from "react-native";

import { summarizeRow } from "../../domain/forms/rows";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

/** One evaluated `row` of a repeating `section`, in a list. */
export default function AnswerRow({ section, row, onPress }) {
  const styles = useStyles();
  const { title, reading, details } = summarizeRow(section, row);
  const readingText = reading && (
    <AppText variant="label" isTabular>
      {reading}
    </AppText>
  );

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
      chip={row.hasError ? <Chip label="Check" tone="danger" icon="alert-circle" /> : readingText}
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
