import { useNow } from "../../hooks/useNow";
import { formatRelativeDateTime } from "../../utils/format";
import FieldError from "../form/FieldError";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

function describeSignature(signature, isOutdated, now) {
  if (signature) {
    const subtitle = formatRelativeDateTime(signature.signedAt, now);
    return { tone: "success", title: "Signed", subtitle, actionTitle: "Redo" };
  }
  if (isOutdated) {
    const subtitle = "The order has changed";
    return { tone: "warning", title: "Signature", subtitle, actionTitle: "Sign again" };
  }
  return {
    tone: "info",
    title: "Signature",
    subtitle: "For the chain of custody",
    actionTitle: "Sign",
  };
}

export default function SignatureField({ signature, isOutdated, error, onPress }) {
  const now = useNow();
  const { actionTitle, ...rowProps } = describeSignature(signature, isOutdated, now);

  return (
    <>
      <ListCard>
        <ListRow
          {...rowProps}
          icon="create-outline"
          right={
            <AppText variant="label" color="primary">
              {actionTitle}
            </AppText>
          }
          onPress={onPress}
        />
      </ListCard>
      <FieldError message={error} />
    </>
  );
}
