import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { describeShippingLabel } from "../../domain/orders/shippingLabel";
import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import BrandMark from "../ui/BrandMark";

const QR_CODE_SIZE = 160;

// The label is also shared as an image, so it ignores the theme and the system's text size.
function LabelText(textProps) {
  return <AppText color="ink" allowFontScaling={false} {...textProps} />;
}

/** The label as it prints. A void label shows no QR code, so that it cannot be scanned. */
export default function LabelPreview({ ref, order, isVoid }) {
  const styles = useStyles();
  const label = describeShippingLabel(order);

  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.paper}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <LabelText variant="caption" weight="bold">
              FROM
            </LabelText>
            <LabelText variant="caption">{label.senderName}</LabelText>
            {Boolean(label.senderAddress) && (
              <LabelText variant="caption">{label.senderAddress}</LabelText>
            )}
          </View>
          {Boolean(label.rushText) && (
            <LabelText variant="label" weight="bold" color="paper" style={styles.rush}>
              {label.rushText}
            </LabelText>
          )}
        </View>
        <View style={styles.recipient}>
          <LabelText variant="caption" weight="bold">
            SHIP TO
          </LabelText>
          <LabelText variant={label.isCompact ? "strong" : "title"}>{label.labName}</LabelText>
          <LabelText variant={label.isCompact ? "detail" : "body"}>{label.labAddress}</LabelText>
        </View>
        <View
          accessible
          role="img"
          aria-label={isVoid ? "Void" : "QR code of the order"}
          style={styles.code}
        >
          {isVoid ? (
            <LabelText variant="display" style={styles.voidStamp}>
              VOID
            </LabelText>
          ) : (
            <QRCode value={order.id} size={QR_CODE_SIZE} ecl="Q" />
          )}
        </View>
        <LabelText variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {label.orderNumber}
        </LabelText>
        <View style={styles.footer}>
          <LabelText style={styles.fill}>{label.sampleCountText}</LabelText>
          <BrandMark size={16} color="ink" />
          <LabelText variant="caption" weight="bold">
            Labbound
          </LabelText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: "100%",
    maxWidth: 330,
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: RADIUS.control,
  },
  paper: { padding: SPACING.md, backgroundColor: colors.paper },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  fill: { flex: 1 },
  rush: { paddingHorizontal: SPACING.sm, paddingVertical: 6, backgroundColor: colors.ink },
  recipient: {
    marginTop: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.ink,
  },
  code: { height: QR_CODE_SIZE + 36, alignItems: "center", justifyContent: "center" },
  voidStamp: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderWidth: 4,
    borderColor: colors.ink,
    letterSpacing: 6,
    transform: [{ rotate: "-12deg" }],
  },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginTop: SPACING.xs },
}));
