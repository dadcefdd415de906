import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/SessionContext";
import { ROLE_LABELS } from "../../domain/accounts";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useLab } from "../../hooks/useLabs";
import { SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Avatar from "./Avatar";

export default function MemberCard({ member }) {
  const { organization } = useSession();
  const { lab } = useLab(member.labId);
  const isSideBySide = !useIsNarrowLayout();
  return (
    <Card isBrand accessible style={isSideBySide && styles.card}>
      <Avatar member={member} isLarge />
      <View style={isSideBySide && styles.text}>
        <AppText variant="heading" color="onBrand">
          {member.displayName}
        </AppText>
        <AppText variant="detail" color="onBrandMuted">
          {joinParts([ROLE_LABELS[member.role], lab?.name ?? organization.name])}
        </AppText>
        <AppText variant="detail" color="onBrandMuted" numberOfLines={1} ellipsizeMode="middle">
          {member.email}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1 },
});
