import { createFakeFiles } from "../../fakes/files";
import { DEVICE_ROOT_URI } from "../deviceCache";

export function createBrowserFiles({ deviceCache, createId }) {
  const volume = {
    async get(uri) {
      const response = await deviceCache.match(uri);
      return response && new Uint8Array(await response.arrayBuffer());
    },
    set: (uri, bytes) => deviceCache.put(uri, new Response(bytes)),
    delete: (uri) => deviceCache.delete(uri),
    keys: async () => (await deviceCache.keys()).map((request) => request.url),
  };
  return createFakeFiles({ volume, getRootUri: () => DEVICE_ROOT_URI, createId });
}
