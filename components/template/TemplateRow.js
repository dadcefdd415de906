import { useNavigation } from "@react-navigation/native";

import { SPECIALTY_LABELS } from "../../domain/specialties";
import { useTemplateDraft } from "../../hooks/useTemplates";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { formatCount, formatDate, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

export default function TemplateRow({ template }) {
  const navigation = useNavigation();
  const { specialty, version, fields, publishedAt, publishedByName } = template;
  const { draft } = useTemplateDraft(specialty);

  return (
    <ListRow
      icon={SPECIALTY_ICONS[specialty]}
      tone={specialty}
      title={SPECIALTY_LABELS[specialty]}
      subtitle={joinParts([`Version ${version}`, formatCount(fields.length, "field")])}
      chip={draft && <Chip label="Draft" tone="warning" />}
      onPress={() => navigation.navigate("TemplateEditor", { specialty })}
    >
      {Boolean(publishedAt) && (
        <AppText variant="caption" color="mutedText">
          {joinParts([publishedByName, formatDate(publishedAt)])}
        </AppText>
      )}
    </ListRow>
  );
}
