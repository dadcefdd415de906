import { LAB_ROLES } from "../../domain/roles";
import LabOrderScreen from "../screens/lab/LabOrderScreen";
import LabReceiptScreen from "../screens/lab/LabReceiptScreen";
import ResultEntryNavigator from "./ResultEntryNavigator";

export const LAB_ROUTES = [
  { name: "LabOrder", component: LabOrderScreen, roles: LAB_ROLES },
  { name: "LabReceipt", component: LabReceiptScreen, roles: LAB_ROLES },
  { name: "ResultEntry", component: ResultEntryNavigator, roles: LAB_ROLES },
];
