import AsyncStorage from "@react-native-async-storage/async-storage";

/** AsyncStorage that also reports each failure, since most callers only show it or retry. */
export function createStorageService({ reportError }) {
  function reportAndThrow(error) {
    reportError(error);
    throw error;
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key).catch(reportAndThrow),
    setItem: (key, value) => AsyncStorage.setItem(key, value).catch(reportAndThrow),
    removeItem: (key) => AsyncStorage.removeItem(key).catch(reportAndThrow),
    getAllKeys: () => AsyncStorage.getAllKeys().catch(reportAndThrow),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys).catch(reportAndThrow),
  };
}
