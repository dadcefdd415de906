import { ALL_ROLES, INSPECTING_ROLES } from "../../domain/roles";
import PdfViewerScreen from "../screens/documents/PdfViewerScreen";
import ReportPreviewScreen from "../screens/documents/ReportPreviewScreen";
import ReportScreen from "../screens/documents/ReportScreen";
import LabelScreen from "../screens/orders/LabelScreen";
import OrderBuilderScreen from "../screens/orders/OrderBuilderScreen";
import OrderDetailScreen from "../screens/orders/OrderDetailScreen";
import OrderSamplesScreen from "../screens/orders/OrderSamplesScreen";
import SignatureScreen from "../screens/orders/SignatureScreen";

export const ORDER_ROUTES = [
  { name: "OrderBuilder", component: OrderBuilderScreen, roles: INSPECTING_ROLES },
  { name: "OrderSamples", component: OrderSamplesScreen, roles: INSPECTING_ROLES },
  {
    name: "Signature",
    component: SignatureScreen,
    roles: INSPECTING_ROLES,
    // On iOS a stroke to the right would otherwise start the back gesture.
    options: { gestureEnabled: false },
  },
  { name: "Label", component: LabelScreen, roles: INSPECTING_ROLES },
  { name: "OrderDetail", component: OrderDetailScreen, roles: INSPECTING_ROLES },
  { name: "Report", component: ReportScreen, roles: INSPECTING_ROLES },
  { name: "ReportPreview", component: ReportPreviewScreen, roles: INSPECTING_ROLES },
  { name: "PdfViewer", component: PdfViewerScreen, roles: ALL_ROLES },
];
