import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useRow } from "../../hooks/useRows";
import { SPACING } from "../../styles/theme";
import { formatRelativeDateTime, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";
import { getRecordIcon } from "./recordTexts";

/** Names an outbox item, upload or conflict. `children` render below it at full width. */
export default function RecordRow({ record, name, label, tone, children }) {
  const { getTime } = useServices();
  const { row: inspection } = useRow("inspections", record.inspectionId);
  const siteName = inspection?.siteName ?? record.payload.siteName;

  return (
    <View>
      <ListRow icon={getRecordIcon(record)} tone={tone} title={name} subtitle={siteName}>
        <AppText variant="detail" color="mutedText">
          {joinParts([label, formatRelativeDateTime(record.savedAt, getTime())])}
        </AppText>
      </ListRow>
      {Boolean(children) && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
