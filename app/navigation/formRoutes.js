import { ADMIN_ROLES, INSPECTING_ROLES } from "../../domain/roles";
import FormRowEditorScreen from "../screens/form/FormRowEditorScreen";
import FormRowsScreen from "../screens/form/FormRowsScreen";
import TemplateEditorScreen from "../screens/templates/TemplateEditorScreen";
import TemplatesScreen from "../screens/templates/TemplatesScreen";

export const FORM_ROUTES = [
  { name: "FormRows", component: FormRowsScreen, roles: INSPECTING_ROLES },
  { name: "FormRowEditor", component: FormRowEditorScreen, roles: INSPECTING_ROLES },
  { name: "Templates", component: TemplatesScreen, roles: ADMIN_ROLES },
  { name: "TemplateEditor", component: TemplateEditorScreen, roles: ADMIN_ROLES },
];
