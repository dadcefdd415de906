import { useNavigation } from "@react-navigation/native";

import { usePushNotifications } from "../../hooks/usePushNotifications";

/** Opens the record of a tapped notification. Mount it once the signed-in navigator is ready. */
export default function PushListener() {
  const navigation = useNavigation();
  usePushNotifications({
    onOpenOrder: (orderId) => navigation.navigate("OrderDetail", { orderId }),
    onOpenInspection: (inspectionId) =>
      navigation.navigate("Inspection", { inspectionId, screen: "SamplesTab" }),
  });
  return null;
}
