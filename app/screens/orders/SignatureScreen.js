import { useRef, useState } from "react";
import { View } from "react-native";

import FieldError from "../../../components/form/FieldError";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { useServices } from "../../../context/ServicesContext";
import { useSession } from "../../../context/SessionContext";
import { useOrderDraft } from "../../../hooks/useOrderDraft";
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from "../../../styles/theme";
import { formatCount } from "../../../utils/format";

export default function SignatureScreen({ navigation, route }) {
  const styles = useStyles();
  const { SignaturePad } = useServices();
  const { member } = useSession();
  const { lab, sampleLines, siteName, saveSignature, isLoading } = useOrderDraft(
    route.params.inspectionId,
  );
  const padRef = useRef(null);
  const [error, setError] = useState(null);

  if (isLoading || !lab) {
    return <RecordFallbackScreen noun="order" isLoading={isLoading} />;
  }

  async function handleDone() {
    const imageBase64 = await padRef.current.readSignature();
    if (imageBase64 === null) {
      setError("Sign in the box first");
      return;
    }
    await saveSignature(imageBase64);
    navigation.goBack();
  }

  const footer = (
    <ButtonRow>
      <Button title="Clear" variant="secondary" onPress={() => padRef.current.clearSignature()} />
      <Button title="Done" onPress={handleDone} />
    </ButtonRow>
  );

  return (
    <Screen
      isEditor
      title="Signature"
      subtitle={siteName}
      headerBadge={null}
      isScrollable={false}
      footer={footer}
    >
      <View style={styles.content}>
        <AppText maxFontSizeMultiplier={1.5} numberOfLines={5}>
          {`I, ${member.displayName}, relinquish ${formatCount(sampleLines.length, "sample")} to ${lab.name}.`}
        </AppText>
        <View
          accessible
          role="img"
          aria-label="Signature box"
          accessibilityHint="Double-tap and hold, then draw your signature"
          style={styles.pad}
        >
          <SignaturePad ref={padRef} onBegin={() => setError(null)} />
          <View style={styles.baseline} />
        </View>
        <FieldError message={error} />
        <AppText variant="detail" color="mutedText" maxFontSizeMultiplier={1.5}>
          Sign above the line. Your signature and the time print on the chain of custody.
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.md, padding: SPACING.lg },
  pad: {
    flex: 1,
    maxHeight: 280,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.paper,
  },
  baseline: {
    position: "absolute",
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: "25%",
    borderTopWidth: 1,
    borderColor: colors.inputBorder,
    pointerEvents: "none",
  },
}));
