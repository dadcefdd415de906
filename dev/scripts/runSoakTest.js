import { randomInt } from "node:crypto";
import { parseArgs } from "node:util";

import { ensureEmulators } from "./emulators";
import { runCommand, runScript } from "./processes";

const MAX_SEED = 2 ** 31 - 1;

runScript(async () => {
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
  process.env.SYNC_MODEL_SEED = values.seed;
  process.env.SYNC_MODEL_SCHEDULE_COUNT = values.count;

  console.log(
    `To repeat this run: npm run test:soak -- --seed ${values.seed} --count ${values.count}`,
  );
  await ensureEmulators();
  await runCommand("jest", ["tests/sync/model"]);
});
