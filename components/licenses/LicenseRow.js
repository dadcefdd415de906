import { useNavigation } from "@react-navigation/native";

import { describeLicenseExpiry } from "../../domain/licenses";
import { formatDate } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

const TONES_BY_STATE = { valid: "success", expiring: "warning", expired: "danger" };

/** `today` is a calendar date. With `holderName`, the row leads with the member. */
export default function LicenseRow({ license, today, holderName }) {
  const navigation = useNavigation();
  const { state, label } = describeLicenseExpiry(license, today);
  const tone = TONES_BY_STATE[state];
  return (
    <ListRow
      icon="ribbon-outline"
      tone={state === "valid" ? "info" : tone}
      title={holderName ?? license.kind}
      subtitle={holderName ? license.kind : license.number}
      chip={<Chip label={label} tone={tone} />}
      onPress={() => navigation.navigate("LicenseEditor", { licenseId: license.id })}
    >
      <AppText variant="detail" color="mutedText">
        {state === "expired" ? "Expired" : "Expires"} {formatDate(license.expiresOn)}
      </AppText>
    </ListRow>
  );
}
