/** A permission that starts as granted. */
export function createFakePermission() {
  let status = "granted";
  let statusAfterPrompt = "granted";

  return {
    getPermission: async () => status,

    async requestPermission() {
      if (status === "undetermined") {
        status = statusAfterPrompt;
      }
      return status;
    },

    /** `promptAnswer` is the user's choice when an undetermined permission is requested. */
    setPermission(nextStatus, { promptAnswer = "granted" } = {}) {
      status = nextStatus;
      statusAfterPrompt = promptAnswer;
    },
  };
}
