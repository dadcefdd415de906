import { createNavigationContainerRef } from "@react-navigation/native";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../app/App";
import { hasMainRoute, navigateToRoute } from "../../dev/navigation";
import { createTestDevice } from "./device";
import { addFakeViews } from "./fakes/nativeViews";
import { expectListenersRunning } from "./listenerTracker";

const terminatedDevices = new WeakSet();
let runningApp = null;

/** Ends the running app as the operating system would, so that no later write takes effect. */
function terminateApp() {
  if (runningApp) {
    runningApp.device.terminateApp();
    terminatedDevices.add(runningApp.device);
    runningApp.view.unmount();
    runningApp = null;
  }
}

afterEach(terminateApp);

/** Opens a stack or drawer route directly, which keeps a test about one screen short. */
export async function navigateTo(name, params) {
  await waitUntilSignedIn();
  await act(async () => navigateToRoute(runningApp.navigationRef, name, params));
}

/** Goes back as Android's Back button or the iOS swipe does. */
export async function navigateBack() {
  await act(async () => runningApp.navigationRef.goBack());
}

export function getCurrentRoute() {
  return runningApp.navigationRef.getCurrentRoute();
}

export function waitUntilSignedIn() {
  return waitFor(() => expect(hasMainRoute(runningApp.navigationRef)).toBe(true));
}

/** Waits until a sync badge, on the current screen or on one below it, reads "Synced". */
export async function waitUntilSynced() {
  await screen.findAllByText("Synced", { includeHiddenElements: true });
}

/**
 * Starts the real app on `device`, or on a new device, and returns `{ device }`. One app runs at a
 * time, so a running one is terminated first; rendering on the same device again is a restart.
 *
 * With `user`, it signs in and waits for the first download and the listeners. With `route`, it then
 * opens that route.
 */
export async function renderApp({ user, device: existingDevice, route, params } = {}) {
  terminateApp();
  // Registering a push token changes the member row, which re-renders the app at an arbitrary time.
  const device = existingDevice ?? (await createTestDevice({ hasPushToken: false }));
  if (terminatedDevices.delete(device)) {
    await device.restartServices();
  }
  if (user) {
    await device.services.auth.signIn(user.email, user.password);
  }

  const navigationRef = createNavigationContainerRef();
  const view = render(
    <App services={addFakeViews(device.services)} navigationRef={navigationRef} />,
  );
  runningApp = { device, navigationRef, view };

  if (user) {
    // This check is first because a poll of the element tree costs far more.
    await waitFor(() => expectListenersRunning(device, user.member));
    await waitUntilSynced();
  }
  if (route) {
    await navigateTo(route, params);
  }
  return { device };
}

/** Terminates the running app and starts it again on the same device, online or not. */
export function restartApp({ route, params } = {}) {
  return renderApp({ device: runningApp.device, route, params });
}
