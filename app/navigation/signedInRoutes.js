import { ALL_ROLES, INSPECTING_ROLES } from "../../domain/roles";
import InspectionScreen from "../screens/inspections/InspectionScreen";
import InspectionSetupScreen from "../screens/inspections/InspectionSetupScreen";
import SiteDetailScreen from "../screens/sites/SiteDetailScreen";
import SiteEditorScreen from "../screens/sites/SiteEditorScreen";
import SyncScreen from "../screens/sync/SyncScreen";
import { ACCOUNT_ROUTES } from "./accountRoutes";
import DrawerNavigator from "./DrawerNavigator";
import { FORM_ROUTES } from "./formRoutes";
import { LAB_ROUTES } from "./labRoutes";
import { ORDER_ROUTES } from "./orderRoutes";
import { PHOTO_ROUTES } from "./photoRoutes";
import { SAMPLE_ROUTES } from "./sampleRoutes";

const SIGNED_IN_ROUTES = [
  { name: "Main", component: DrawerNavigator, roles: ALL_ROLES },
  { name: "SyncDetail", component: SyncScreen, roles: ALL_ROLES },
  { name: "SiteDetail", component: SiteDetailScreen, roles: INSPECTING_ROLES },
  { name: "SiteEditor", component: SiteEditorScreen, roles: INSPECTING_ROLES },
  { name: "InspectionSetup", component: InspectionSetupScreen, roles: INSPECTING_ROLES },
  { name: "Inspection", component: InspectionScreen, roles: INSPECTING_ROLES },
  ...FORM_ROUTES,
  ...SAMPLE_ROUTES,
  ...PHOTO_ROUTES,
  ...ORDER_ROUTES,
  ...LAB_ROUTES,
  ...ACCOUNT_ROUTES,
];

export function getSignedInRoutes(role) {
  return SIGNED_IN_ROUTES.filter((route) => route.roles.includes(role));
}
