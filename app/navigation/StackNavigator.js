import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useTheme } from "../../styles/theme";
import { getNavigationTheme } from "./navigationTheme";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

/** A native stack of `routes` that starts at the first one. `children` mount once it is ready. */
export default function StackNavigator({ routes, navigationRef, children }) {
  const { system } = useServices();
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    system.hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      onReady={handleReady}
    >
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
