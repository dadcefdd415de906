import MemberCard from "../../../components/account/MemberCard";
import OnlineOnlyBanner from "../../../components/account/OnlineOnlyBanner";
import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import RoleFields from "../../../components/admin/RoleFields";
import MemberLicenses from "../../../components/licenses/MemberLicenses";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useSession } from "../../../context/SessionContext";
import { validateMemberUpdate } from "../../../domain/accounts";
import { INSPECTING_ROLES } from "../../../domain/roles";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useForm } from "../../../hooks/useForm";
import { useMember, useOrganizationActions } from "../../../hooks/useMembers";

const SELF_DEMOTION_CONFIRMATION = {
  title: "Give up your admin role?",
  message: "Only another admin can give it back.",
  confirmTitle: "Change my role",
  isDestructive: true,
};

function MemberForm({ member }) {
  const isSelf = useSession().user.uid === member.id;
  const { confirmAction } = useFeedback();
  const { updateMember } = useOrganizationActions();
  // Saving a deactivated member reactivates them.
  const form = useForm({
    initialValues: { role: member.role, labId: member.labId, isActive: true },
    validate: validateMemberUpdate,
    onSubmit: handleSubmit,
  });
  const closeEditor = useCloseEditor(form.isDirty);

  async function saveChanges(changes, successMessage) {
    await updateMember({ ...member, ...changes });
    closeEditor(successMessage);
  }

  async function handleSubmit(values) {
    const isSelfDemotion = isSelf && values.role !== member.role;
    if (!isSelfDemotion || (await confirmAction(SELF_DEMOTION_CONFIRMATION))) {
      await saveChanges(values, member.isActive ? "Role saved" : "Member reactivated");
    }
  }

  const handleDeactivate = useConfirmedAction({
    title: `Deactivate ${member.displayName}?`,
    message:
      "They lose access, and work they haven't synced can't be sent. Their records stay, and you can reactivate them.",
    confirmTitle: "Deactivate",
    isDestructive: true,
    onConfirm: () => saveChanges({ isActive: false }, "Member deactivated"),
  });

  return (
    <AdminOnlyScreen
      title="Member"
      submitCount={form.submitCount}
      footer={
        <Button title={member.isActive ? "Save role" : "Reactivate member"} onPress={form.submit} />
      }
    >
      <OnlineOnlyBanner action="change a role or access" />
      {!member.isActive && (
        <Banner
          icon="lock-closed-outline"
          message="Deactivated. They can't see or send any records."
        />
      )}
      <MemberCard member={member} />
      <Card>
        <RoleFields form={form} />
      </Card>
      {INSPECTING_ROLES.includes(member.role) && (
        <MemberLicenses title="Licenses" memberId={member.id} />
      )}
      {member.isActive && !isSelf && (
        <Button title="Deactivate member" variant="danger" onPress={handleDeactivate} />
      )}
    </AdminOnlyScreen>
  );
}

export default function MemberEditorScreen({ route }) {
  const { member, isLoading } = useMember(route.params.memberId);
  if (!member) {
    return <RecordFallbackScreen noun="member" isLoading={isLoading} />;
  }
  return <MemberForm member={member} />;
}
