import { AppState } from "react-native";

function subscribeToStates(states, listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (states.includes(state)) {
      listener();
    }
  });
  return () => subscription.remove();
}

export const appState = {
  subscribeToForeground: (listener) => subscribeToStates(["active"], listener),
  // iOS reports only "inactive" before the user closes the app from the app switcher.
  subscribeToBackground: (listener) => subscribeToStates(["inactive", "background"], listener),
};
