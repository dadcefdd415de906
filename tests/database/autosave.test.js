import { createAutosave } from "../../database/autosave";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("writes a burst of changes once, after a pause", async () => {
  const writeChanges = jest.fn();
  const autosave = createAutosave(writeChanges);

  autosave.queueChange("temperature", 7);
  autosave.queueChange("temperature", 75);
  autosave.queueChange("humidity", 60);
  await jest.runAllTimersAsync();

  expect(writeChanges.mock.calls).toEqual([[{ temperature: 75, humidity: 60 }]]);
});

test("reports unsaved changes until the write resolves", async () => {
  let resolveWrite;
  const autosave = createAutosave(() => new Promise((resolve) => (resolveWrite = resolve)));
  autosave.queueChange("temperature", 75);
  await jest.runAllTimersAsync();
  expect(autosave.getStatus().hasUnsavedChanges).toBe(true);

  resolveWrite();
  await jest.runAllTimersAsync();

  expect(autosave.getStatus().hasUnsavedChanges).toBe(false);
});

test("keeps a change that is made while a write is in flight", async () => {
  const autosave = createAutosave(async () => autosave.queueChange("temperature", 75));
  autosave.queueChange("temperature", 7);

  await autosave.flushChanges();

  expect(autosave.getUnsavedChanges()).toEqual({ temperature: 75 });
});

test("reports the error of a failed write", async () => {
  const error = new Error("The disk is full");
  const autosave = createAutosave(jest.fn().mockRejectedValue(error));
  autosave.queueChange("temperature", 75);

  expect(await autosave.flushChanges()).toBe(false);
  expect(autosave.getStatus()).toEqual({ hasUnsavedChanges: true, error });
});

test("includes the changes of a failed write in the next one", async () => {
  const writeChanges = jest.fn().mockRejectedValueOnce(new Error("The disk is full"));
  const autosave = createAutosave(writeChanges);
  autosave.queueChange("temperature", 75);
  await autosave.flushChanges();

  autosave.queueChange("humidity", 60);
  await autosave.flushChanges();

  expect(writeChanges).toHaveBeenLastCalledWith({ temperature: 75, humidity: 60 });
});
