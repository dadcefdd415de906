import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo } from "react";

import TabBar from "../../../components/navigation/TabBar";
import { useInspectionCounts } from "../../../hooks/useInspections";
import FormTab from "../form/FormTab";
import OrdersTab from "../orders/OrdersTab";
import PhotosTab from "../photos/PhotosTab";
import SamplesTab from "../samples/SamplesTab";

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function InspectionTabBar({ inspectionId, state, navigation }) {
  const { sampleCount, photoCount, orderCount } = useInspectionCounts(inspectionId);
  return (
    <TabBar
      tabs={[
        { name: "FormTab", title: "Form", icon: "clipboard" },
        { name: "SamplesTab", title: "Samples", icon: "flask", count: sampleCount },
        { name: "PhotosTab", title: "Photos", icon: "camera", count: photoCount },
        { name: "OrdersTab", title: "Orders", icon: "cube", count: orderCount },
      ]}
      activeTabName={state.routes[state.index].name}
      onSelect={(tabName) => navigation.navigate(tabName)}
    />
  );
}

function InspectionTabs({ inspectionId }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={SCREEN_OPTIONS}
      tabBar={(tabBarProps) => <InspectionTabBar {...tabBarProps} inspectionId={inspectionId} />}
    >
      <Tabs.Screen name="FormTab">{() => <FormTab inspectionId={inspectionId} />}</Tabs.Screen>
      <Tabs.Screen name="SamplesTab">
        {() => <SamplesTab inspectionId={inspectionId} />}
      </Tabs.Screen>
      <Tabs.Screen name="PhotosTab">{() => <PhotosTab inspectionId={inspectionId} />}</Tabs.Screen>
      <Tabs.Screen name="OrdersTab">{() => <OrdersTab inspectionId={inspectionId} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

// The parent re-renders on every saved answer; the tabs subscribe to what they need.
export default memo(InspectionTabs);
