import { createFakeNetwork } from "../../fakes/network";
import { DEVICE_ROOT_URI } from "../deviceCache";

const OFFLINE_MARKER_URI = `${DEVICE_ROOT_URI}/offline`;

/** While this network is offline, the service worker fails every request to the emulators. */
export async function createBrowserNetwork(deviceCache) {
  const network = createFakeNetwork();
  network.setOnline(!(await deviceCache.match(OFFLINE_MARKER_URI)));

  async function setOnline(isOnline) {
    if (isOnline) {
      await deviceCache.delete(OFFLINE_MARKER_URI);
    } else {
      await deviceCache.put(OFFLINE_MARKER_URI, new Response());
    }
    network.setOnline(isOnline);
  }

  window.addEventListener("online", () => setOnline(true));
  window.addEventListener("offline", () => setOnline(false));
  return { ...network, setOnline };
}
