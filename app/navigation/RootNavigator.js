import PhotoProcessor from "../../components/photos/PhotoProcessor";
import SyncAnnouncer from "../../components/sync/SyncAnnouncer";
import SyncBadge from "../../components/sync/SyncBadge";
import { HeaderAccessoryContext } from "../../context/HeaderAccessoryContext";
import { useSession } from "../../context/SessionContext";
import {
  DEACTIVATED_ROUTES,
  ONBOARDING_ROUTES,
  SESSION_FAILED_ROUTES,
  SIGNED_OUT_ROUTES,
} from "./accountRoutes";
import PushListener from "./PushListener";
import { getSignedInRoutes } from "./signedInRoutes";
import StackNavigator from "./StackNavigator";

const ROUTES_BY_SESSION_STATUS = {
  signed_out: SIGNED_OUT_ROUTES,
  needs_membership: ONBOARDING_ROUTES,
  deactivated: DEACTIVATED_ROUTES,
  failed: SESSION_FAILED_ROUTES,
};

const SYNC_BADGE = <SyncBadge />;

/** The keys discard the navigation history whenever the session's status, user or role changes. */
export default function RootNavigator({ navigationRef }) {
  const { status, member } = useSession();

  // The splash screen remains visible until a navigator is ready.
  if (status === "loading") {
    return null;
  }
  if (status !== "ready") {
    const routes = ROUTES_BY_SESSION_STATUS[status];
    return <StackNavigator key={status} routes={routes} navigationRef={navigationRef} />;
  }
  return (
    <HeaderAccessoryContext key={`${member.id}/${member.role}`} value={SYNC_BADGE}>
      <PhotoProcessor>
        <StackNavigator routes={getSignedInRoutes(member.role)} navigationRef={navigationRef}>
          <PushListener />
          <SyncAnnouncer />
        </StackNavigator>
      </PhotoProcessor>
    </HeaderAccessoryContext>
  );
}
