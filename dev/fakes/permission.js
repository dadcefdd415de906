/** A permission that starts as granted. A request grants an undetermined one. */
export function createFakePermission() {
  let status = "granted";

  return {
    getPermission: async () => status,

    async requestPermission() {
      if (status === "undetermined") {
        status = "granted";
      }
      return status;
    },

    setPermission(nextStatus) {
      status = nextStatus;
    },
  };
}
