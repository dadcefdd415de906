import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import FeedbackHost from "../components/ui/FeedbackHost";
import FeedbackProvider from "../context/FeedbackProvider";
import { ServicesContext } from "../context/ServicesContext";
import SessionProvider from "../context/SessionProvider";
import { FONTS } from "../styles/theme";
import ErrorBoundary from "./ErrorBoundary";
import RootNavigator from "./navigation/RootNavigator";

const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.regular]: require("../assets/fonts/Inter_400Regular.ttf"),
  [FONTS.medium]: require("../assets/fonts/Inter_500Medium.ttf"),
  [FONTS.semibold]: require("../assets/fonts/Inter_600SemiBold.ttf"),
  [FONTS.bold]: require("../assets/fonts/Inter_700Bold.ttf"),
};

/** `services` holds every Firebase and device dependency. `navigationRef` is optional. */
export default function App({ services, navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs with the system font.
  const canRenderText = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (fontError) {
      services.reportError(fontError);
    }
  }, [fontError, services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <FeedbackProvider>
              <SessionProvider>
                <ErrorBoundary>
                  {canRenderText && <RootNavigator navigationRef={navigationRef} />}
                </ErrorBoundary>
              </SessionProvider>
              <FeedbackHost />
            </FeedbackProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
