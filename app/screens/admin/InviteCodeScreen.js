import { useNavigation } from "@react-navigation/native";

import AccessCodeCard from "../../../components/account/AccessCodeCard";
import StepList from "../../../components/account/StepList";
import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useServices } from "../../../context/ServicesContext";
import { useSession } from "../../../context/SessionContext";
import { formatAccessCode } from "../../../domain/accounts";
import { formatDate } from "../../../utils/format";

const JOINING_STEPS = [
  "Open Labbound and create an account.",
  "Tap “Enter an invite code”.",
  "Type or paste this code.",
];

/** Shows the code of a new invite. The server stores only its hash, so it is shown this once. */
export default function InviteCodeScreen({ invite, onInviteAnother }) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { organization } = useSession();
  const validityText = `Works once, until ${formatDate(invite.expiresAt)}`;

  function shareCode() {
    const paragraphs = [
      `Join ${organization.name} on Labbound. ${JOINING_STEPS.join(" ")}`,
      formatAccessCode(invite.code),
      `${validityText}.`,
    ];
    return sharing.shareText(paragraphs.join("\n\n"));
  }

  return (
    <AdminOnlyScreen
      title="Invite ready"
      isEditor
      footer={
        <ButtonRow>
          <Button title="Done" variant="secondary" onPress={navigation.goBack} />
          <Button title="Share" label="Share code" icon="share-outline" onPress={shareCode} />
        </ButtonRow>
      }
    >
      <AccessCodeCard
        label={`Invite code for ${invite.inviteeName}`}
        code={invite.code}
        caption={validityText}
      />
      <Banner icon="eye-off-outline" message="Share it now. It won't be shown again." />
      <SectionHeader title="How they join" />
      <StepList steps={JOINING_STEPS} />
      <Button title="Invite someone else" variant="link" onPress={onInviteAnother} />
    </AdminOnlyScreen>
  );
}
