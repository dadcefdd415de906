export const DEVICE_ROOT_URI = `${window.location.origin}/device`;

/** Returns the cache that public/service-worker.js serves, once that worker controls the page. */
export async function openDeviceCache() {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/service-worker.js");
  const registration = await serviceWorker.ready;

  // A page has no controller on the first visit or after a forced reload, until the worker claims it.
  if (!serviceWorker.controller) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener("controllerchange", resolve, { once: true });
      registration.active.postMessage("claim");
    });
  }
  return caches.open("device");
}
