import * as fc from "fast-check";

import { runSchedule, scheduleArbitrary } from "./schedules";
import { createParticipants } from "./model";

// `npm run test:soak` sets both variables.
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SYNC_MODEL_SCHEDULE_COUNT ?? 6);
const TIMEOUT_PER_SCHEDULE_MS = 120_000;

test(
  `${SCHEDULE_COUNT} schedules of edits, orders and faults from seed ${SEED} keep every invariant`,
  async () => {
    const participants = await createParticipants();
    const property = fc.asyncProperty(scheduleArbitrary, (steps) =>
      runSchedule(participants, steps),
    );

    // Shrinking is off because the timing of real requests differs between runs of one schedule.
    await fc.assert(property, {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      timeout: TIMEOUT_PER_SCHEDULE_MS,
      endOnFailure: true,
    });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
