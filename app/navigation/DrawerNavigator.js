import { createDrawerNavigator } from "@react-navigation/drawer";

import DrawerMenu from "../../components/navigation/DrawerMenu";
import { useSession } from "../../context/SessionContext";
import { getDrawerRoutes } from "./drawerRoutes";

const Drawer = createDrawerNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  drawerType: "front",
  drawerStyle: { width: 296, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
};

export default function DrawerNavigator() {
  const { member } = useSession();
  const routes = getDrawerRoutes(member.role);
  return (
    <Drawer.Navigator
      screenOptions={SCREEN_OPTIONS}
      drawerContent={({ state, navigation }) => (
        <DrawerMenu
          routes={routes}
          activeRouteName={state.routes[state.index].name}
          onSelect={(routeName) => {
            navigation.navigate(routeName);
            navigation.closeDrawer();
          }}
        />
      )}
    >
      {routes.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
