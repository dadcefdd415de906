// Serves the preview's device files from the Cache API, so that they have stable URIs and survive
// a reload, and blocks requests to the emulators while the connectivity switch is off.

const DEVICE_PATH = "/device/";
const OFFLINE_MARKER_PATH = "/device/offline";

async function readDeviceFile(request) {
  const response = await caches.match(request.url, { ignoreSearch: true });
  return response ?? new Response(null, { status: 404 });
}

async function forwardRequest(request) {
  const isOffline = await caches.match(OFFLINE_MARKER_PATH);
  return isOffline ? Response.error() : fetch(request);
}

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const url = new URL(event.request.url);
  // The app stops listening when it goes offline. The emulator must receive that message, or it
  // queues every later change for the abandoned channel and slows down.
  if (url.pathname.endsWith("/Listen/channel")) {
    return;
  }
  if (url.origin !== self.location.origin) {
    event.respondWith(forwardRequest(event.request));
  } else if (url.pathname.startsWith(DEVICE_PATH)) {
    event.respondWith(readDeviceFile(event.request));
  }
});
