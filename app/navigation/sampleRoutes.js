import { INSPECTING_ROLES } from "../../domain/roles";
import AreaEditorScreen from "../screens/samples/AreaEditorScreen";
import SampleEditorScreen from "../screens/samples/SampleEditorScreen";

export const SAMPLE_ROUTES = [
  { name: "SampleEditor", component: SampleEditorScreen, roles: INSPECTING_ROLES },
  { name: "AreaEditor", component: AreaEditorScreen, roles: INSPECTING_ROLES },
];
