import { ADMIN_ROLES, ALL_ROLES, INSPECTING_ROLES } from "../../domain/roles";
import InviteEditorScreen from "../screens/admin/InviteEditorScreen";
import LabEditorScreen from "../screens/admin/LabEditorScreen";
import LabsScreen from "../screens/admin/LabsScreen";
import LicensesScreen from "../screens/admin/LicensesScreen";
import MemberEditorScreen from "../screens/admin/MemberEditorScreen";
import MembersScreen from "../screens/admin/MembersScreen";
import OrganizationEditorScreen from "../screens/admin/OrganizationEditorScreen";
import CodeSignInScreen from "../screens/auth/CodeSignInScreen";
import CreateAccountScreen from "../screens/auth/CreateAccountScreen";
import DeactivatedScreen from "../screens/auth/DeactivatedScreen";
import PasswordResetScreen from "../screens/auth/PasswordResetScreen";
import SessionFailedScreen from "../screens/auth/SessionFailedScreen";
import SignInAgainScreen from "../screens/auth/SignInAgainScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import CreateOrganizationScreen from "../screens/onboarding/CreateOrganizationScreen";
import JoinOrganizationScreen from "../screens/onboarding/JoinOrganizationScreen";
import WelcomeScreen from "../screens/onboarding/WelcomeScreen";
import DeleteAccountScreen from "../screens/profile/DeleteAccountScreen";
import LicenseEditorScreen from "../screens/profile/LicenseEditorScreen";
import OfflineDataScreen from "../screens/profile/OfflineDataScreen";
import SignInCodeScreen from "../screens/profile/SignInCodeScreen";

const PASSWORD_RESET_ROUTE = {
  name: "PasswordReset",
  component: PasswordResetScreen,
  roles: ALL_ROLES,
};

// For every signed-in user, with or without an active membership.
const CREDENTIAL_ROUTES = [
  { name: "SignInAgain", component: SignInAgainScreen, roles: ALL_ROLES },
  { name: "DeleteAccount", component: DeleteAccountScreen, roles: ALL_ROLES },
  PASSWORD_RESET_ROUTE,
];

export const SIGNED_OUT_ROUTES = [
  { name: "SignIn", component: SignInScreen },
  { name: "CreateAccount", component: CreateAccountScreen },
  { name: "CodeSignIn", component: CodeSignInScreen },
  PASSWORD_RESET_ROUTE,
];

export const ONBOARDING_ROUTES = [
  { name: "Welcome", component: WelcomeScreen },
  { name: "CreateOrganization", component: CreateOrganizationScreen },
  { name: "JoinOrganization", component: JoinOrganizationScreen },
  ...CREDENTIAL_ROUTES,
];

export const DEACTIVATED_ROUTES = [
  { name: "Deactivated", component: DeactivatedScreen },
  ...CREDENTIAL_ROUTES,
];

export const SESSION_FAILED_ROUTES = [{ name: "SessionFailed", component: SessionFailedScreen }];

export const ACCOUNT_ROUTES = [
  ...CREDENTIAL_ROUTES,
  { name: "OfflineData", component: OfflineDataScreen, roles: ALL_ROLES },
  { name: "SignInCode", component: SignInCodeScreen, roles: ALL_ROLES },
  { name: "LicenseEditor", component: LicenseEditorScreen, roles: INSPECTING_ROLES },
  { name: "OrganizationEditor", component: OrganizationEditorScreen, roles: ADMIN_ROLES },
  { name: "Members", component: MembersScreen, roles: ADMIN_ROLES },
  { name: "MemberEditor", component: MemberEditorScreen, roles: ADMIN_ROLES },
  { name: "InviteEditor", component: InviteEditorScreen, roles: ADMIN_ROLES },
  { name: "Labs", component: LabsScreen, roles: ADMIN_ROLES },
  { name: "LabEditor", component: LabEditorScreen, roles: ADMIN_ROLES },
  { name: "Licenses", component: LicensesScreen, roles: ADMIN_ROLES },
];
