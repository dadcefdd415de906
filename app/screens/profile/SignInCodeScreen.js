import { useState } from "react";

import AccessCodeCard from "../../../components/account/AccessCodeCard";
import OnlineOnlyBanner from "../../../components/account/OnlineOnlyBanner";
import StepList from "../../../components/account/StepList";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useCredentialActions } from "../../../hooks/useCredentialActions";
import { useNow } from "../../../hooks/useNow";
import { formatTime } from "../../../utils/format";

const EXPIRY_CHECK_INTERVAL_MS = 5000;
const SIGN_IN_STEPS = ["Open Labbound.", "Tap “Use a sign-in code”.", "Type the code."];

export default function SignInCodeScreen() {
  const { createSignInCode } = useCredentialActions();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const [signInCode, setSignInCode] = useState(null);

  async function handleCreate() {
    setSignInCode(await createSignInCode());
  }

  function describeValidity({ expiresAt }) {
    const isExpired = Date.parse(expiresAt) <= now;
    return `${isExpired ? "Expired at" : "Works once, until"} ${formatTime(expiresAt)}`;
  }

  return (
    <Screen
      title="Sign-in code"
      footer={
        <Button
          title={signInCode ? "Create a new code" : "Create a code"}
          variant={signInCode ? "secondary" : "primary"}
          onPress={handleCreate}
        />
      }
    >
      <OnlineOnlyBanner action="create a code" />
      {signInCode ? (
        <>
          <AccessCodeCard
            label="Your sign-in code"
            code={signInCode.code}
            caption={describeValidity(signInCode)}
          />
          <Banner
            icon="lock-closed-outline"
            message="Keep it to yourself. Whoever has this code can sign in as you."
          />
        </>
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          title="Add another device"
          message="A one-time code signs you in on a second phone or tablet without your password."
        />
      )}
      <SectionHeader title="On the other device" />
      <StepList steps={SIGN_IN_STEPS} />
    </Screen>
  );
}
