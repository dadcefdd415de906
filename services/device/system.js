import * as SplashScreen from "expo-splash-screen";
import { Linking, Platform } from "react-native";

import { AppError } from "../../domain/errors";

/** Opens the maps app at the pin, or at `address` when there is no pin. */
async function openDirections({ lat, lng, address }) {
  const hasPin = Number.isFinite(lat) && Number.isFinite(lng);
  const destination = encodeURIComponent(hasPin ? `${lat},${lng}` : address);
  const url = Platform.OS === "ios" ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new AppError(`No application handles ${url}`, {
      userMessage: "This phone has no maps app. Install one to get directions.",
      cause,
    });
  }
}

export const system = {
  openSettings: () => Linking.openSettings(),
  openDirections,
  hideSplashScreen: () => SplashScreen.hide(),
};
