import { formatNumberSuffix } from "../../domain/recordNumbers";
import { createTaskQueue } from "../../utils/taskQueue";

const STATE_KEY = "installation";

/** Opens this device's identity, and the counter behind its inspection and order numbers. */
export async function openInstallation({ values, createId, reportError }) {
  const enqueueTask = createTaskQueue();
  let state = {
    id: createId(),
    code: null,
    counter: 0,
    // Without its stored state, the device registers as a new one, so no number repeats.
    ...(await values.readOrQuarantineValue(STATE_KEY).catch(reportError)),
  };

  function updateState(getChanges) {
    return enqueueTask(async () => {
      const nextState = { ...state, ...getChanges() };
      await values.writeValue(STATE_KEY, nextState);
      state = nextState;
      return state;
    });
  }

  /** `requestCode(installationId)` resolves to the code that the server assigns. */
  async function registerInstallation(requestCode) {
    const code = await requestCode(state.id);
    if (code !== state.code) {
      await updateState(() => ({ code }));
    }
  }

  // The counter is stored before its number is used, so termination skips a number at worst.
  async function issueNumberSuffix() {
    const { code, counter } = await updateState(() => ({ counter: state.counter + 1 }));
    return formatNumberSuffix(code, counter);
  }

  return { isRegistered: () => state.code !== null, registerInstallation, issueNumberSuffix };
}
