import { StyleSheet } from "react-native";

import { formatAccessCode } from "../../domain/accounts";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

export default function AccessCodeCard({ label, code, caption }) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Card isBrand style={styles.card}>
      <AppText variant="label" color="onBrandMuted" isCentered>
        {label}
      </AppText>
      <AppText selectable variant={isNarrowLayout ? "title" : "display"} color="onBrand" isCentered>
        {formatAccessCode(code)}
      </AppText>
      <AppText variant="detail" color="onBrandMuted" isCentered>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl },
});
