import { randomInt } from "node:crypto";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import chunk from "lodash/chunk";
import range from "lodash/range";
import createLimiter from "p-limit";

import { startEmulators } from "./emulators";
import { runCommand, runScript, stopProcess } from "./processes";

const MAX_SEED = 1_000_000_000;
const SCHEDULES_PER_BATCH = 50;
// The Firestore emulator slows down with the number of requests that it has served.
const BATCHES_PER_EMULATOR = 4;
const CONCURRENT_BATCH_COUNT = Math.min(availableParallelism(), 4);

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: String(randomInt(MAX_SEED)) },
      count: { type: "string", default: "1000" },
    },
  });
  if (!/^\d+$/.test(values.seed) || !/^[1-9]\d{0,3}$/.test(values.count)) {
    throw new RangeError(
      `--seed must be a whole number and --count 1 to 9999, received ${values.seed} and ${values.count}`,
    );
  }
  return { seed: Number(values.seed), scheduleCount: Number(values.count) };
}

function buildBatches({ seed, scheduleCount }) {
  return chunk(range(scheduleCount), SCHEDULES_PER_BATCH).map((schedules, index) => ({
    seed: seed + index,
    scheduleCount: schedules.length,
  }));
}

function formatCommand({ seed, scheduleCount }) {
  return `npm run test:soak -- --seed ${seed} --count ${scheduleCount}`;
}

function runBatch({ seed, scheduleCount }) {
  const env = { SYNC_MODEL_SEED: seed, SYNC_MODEL_SCHEDULE_COUNT: scheduleCount };
  return runCommand("jest", ["tests/sync/model"], { env });
}

/** Runs `batches` on new emulators, and resolves to those that failed. */
async function runBatches(batches) {
  const limitConcurrency = createLimiter(CONCURRENT_BATCH_COUNT);
  const emulators = await startEmulators();
  const runs = await Promise.allSettled(batches.map((batch) => limitConcurrency(runBatch, batch)));
  await stopProcess(emulators);
  return batches.filter((batch, index) => runs[index].status === "rejected");
}

runScript(async () => {
  const options = parseOptions();
  console.log(`To repeat this run: ${formatCommand(options)}`);

  const failedBatches = [];
  for (const batches of chunk(buildBatches(options), BATCHES_PER_EMULATOR)) {
    failedBatches.push(...(await runBatches(batches)));
  }
  if (failedBatches.length > 0) {
    throw new Error(`These batches failed:\n${failedBatches.map(formatCommand).join("\n")}`);
  }
  console.log(`All ${options.scheduleCount} schedules passed.`);
});
