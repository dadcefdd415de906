/** A `timers` argument for `openAccount` whose timers fire only in `advanceTime`. */
export function createManualTimers() {
  const timers = new Set();
  let currentTime = 0;

  return {
    setTimeout(callback, delayMs) {
      const timer = { callback, delayMs, dueTime: currentTime + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    hasTimer: (delayMs) => [...timers].some((timer) => timer.delayMs === delayMs),
    advanceTime(durationMs) {
      currentTime += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueTime <= currentTime && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
  };
}
