import noop from "lodash/noop";

/** Returns `enqueueTask(task)`, which runs async tasks one at a time and returns each result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not cancel the next task.
    lastTask = result.then(noop, noop);
    return result;
  };
}
