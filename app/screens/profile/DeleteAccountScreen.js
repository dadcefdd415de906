import OnlineOnlyBanner from "../../../components/account/OnlineOnlyBanner";
import PasswordField from "../../../components/account/PasswordField";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { validateSignIn } from "../../../domain/accounts";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useForm } from "../../../hooks/useForm";
import { useSubmitKey } from "../../../hooks/useSubmitKey";
import { useUnsentCount } from "../../../hooks/useSyncStatus";
import { formatCount } from "../../../utils/format";

function UnsentWorkBanner({ canSync, onOpenSync }) {
  const unsentCount = useUnsentCount();

  if (unsentCount === 0) {
    return <OnlineOnlyBanner action="delete your account" />;
  }
  return (
    <Banner
      tone="danger"
      title={`${formatCount(unsentCount, "unsent change")} on this phone`}
      message={
        canSync
          ? "Sync or discard your unsent work first."
          : "Deleting your account permanently erases unsent work."
      }
      actionTitle={canSync && "Open Sync"}
      onAction={onOpenSync}
    />
  );
}

function DeletionSummary({ isMember }) {
  return (
    <ListCard>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="What's deleted"
        subtitle={
          isMember
            ? "Your sign-in, any licenses and everything stored for you on this phone."
            : "Your email and password."
        }
      />
      {isMember && (
        <ListRow
          icon="business-outline"
          title="What the organization keeps"
          subtitle="The inspections, orders and results you worked on, with your name on them."
        />
      )}
    </ListCard>
  );
}

/** Also reached without a membership and while deactivated. */
export default function DeleteAccountScreen({ navigation }) {
  const { status, user, account, deleteAccount } = useSession();
  const handleSubmit = useConfirmedAction({
    title: "Delete your account?",
    message: `${user.email} will be deleted. This can't be undone.`,
    confirmTitle: "Delete permanently",
    isDestructive: true,
    onConfirm: deleteAccount,
    successMessage: "Account deleted",
  });
  const form = useForm({
    initialValues: { email: user.email, password: "" },
    validate: validateSignIn,
    onSubmit: handleSubmit,
  });
  const submitKeyProps = useSubmitKey(form);

  return (
    <Screen
      title="Delete account"
      headerBadge={null}
      submitCount={form.submitCount}
      footer={
        <Button
          title="Delete my account"
          variant="danger"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {account && (
        <UnsentWorkBanner
          canSync={status === "ready"}
          onOpenSync={() => navigation.navigate("SyncDetail")}
        />
      )}
      <DeletionSummary isMember={Boolean(account)} />
      <Card>
        <PasswordField
          hint={`Confirms that you are ${user.email}.`}
          {...form.getField("password")}
          {...submitKeyProps}
        />
      </Card>
    </Screen>
  );
}
