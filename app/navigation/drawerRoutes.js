import { ADMIN_ROLES, ALL_ROLES, INSPECTING_ROLES, LAB_ROLES } from "../../domain/roles";
import AdminScreen from "../screens/admin/AdminScreen";
import HomeScreen from "../screens/home/HomeScreen";
import InspectionsScreen from "../screens/inspections/InspectionsScreen";
import LabInboxScreen from "../screens/lab/LabInboxScreen";
import NotificationsScreen from "../screens/notifications/NotificationsScreen";
import OrdersScreen from "../screens/orders/OrdersScreen";
import ProfileScreen from "../screens/profile/ProfileScreen";
import SitesScreen from "../screens/sites/SitesScreen";
import SyncScreen from "../screens/sync/SyncScreen";

const DRAWER_ROUTES = [
  { name: "Home", icon: "home", component: HomeScreen, roles: INSPECTING_ROLES },
  { name: "Inspections", icon: "clipboard", component: InspectionsScreen, roles: INSPECTING_ROLES },
  { name: "Sites", icon: "business", component: SitesScreen, roles: INSPECTING_ROLES },
  { name: "Orders", icon: "cube", component: OrdersScreen, roles: INSPECTING_ROLES },
  {
    name: "Notifications",
    icon: "notifications",
    component: NotificationsScreen,
    roles: INSPECTING_ROLES,
  },
  {
    name: "LabInbox",
    title: "Lab inbox",
    icon: "file-tray",
    component: LabInboxScreen,
    roles: LAB_ROLES,
  },
  { name: "Sync", icon: "sync", component: SyncScreen, roles: ALL_ROLES },
  { name: "Admin", icon: "people", component: AdminScreen, roles: ADMIN_ROLES },
  { name: "Profile", icon: "person-circle", component: ProfileScreen, roles: ALL_ROLES },
];

export function getDrawerRoutes(role) {
  return DRAWER_ROUTES.filter((route) => route.roles.includes(role));
}
