import fc from 'fast-check';

import { ACHIEVEMENT_IDS } from '@/types/achievement';
import type { Collections } from '@/types/collections';
import { divisionSchema, tierSchema, unitsSchema } from '@/types/plan';

const id = fc.uuid();
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('"<b>"\n\\ 🏋️‍♀️ ', '\ud83d'));
const positiveInteger = fc.integer({ min: 1 });
const weightKg = fc.double({ min: 0.01, max: 500, noNaN: true });
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((isoText) => isoText.slice(0, 10));
const tier = fc.constantFrom(...tierSchema.options);
const units = fc.constantFrom(...unitsSchema.options);
const division = fc.constantFrom(...divisionSchema.options);
const splits = fc.array(fc.option(positiveInteger), { minLength: 8, maxLength: 8 });
const flags = fc.dictionary(id, fc.boolean(), { maxKeys: 3 });

function createRecordsArbitrary<Value extends { id: string }>(record: fc.Arbitrary<Value>) {
  return fc.uniqueArray(record, { selector: (value) => value.id, maxLength: 3 });
}

export const collectionsArbitrary: fc.Arbitrary<Collections> = fc.record({
  plan: fc.record({
    id,
    tier,
    startDate: date,
    trainingDays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4, maxLength: 4 }),
    units,
    division,
    cycleNumber: positiveInteger,
    reminderTime: timestamp.map((isoText) => isoText.slice(11, 16)),
    remindersOn: fc.boolean(),
    healthSync: fc.boolean(),
  }),
  // Weight entries beside no completions would be reported as a missing log.
  completions: createRecordsArbitrary(
    fc.record({
      id,
      cycleNumber: positiveInteger,
      sessionTemplateId: id,
      completedAt: timestamp,
      note: text,
      healthSampleId: fc.option(id),
      healthWritePending: fc.boolean(),
      date,
      tier,
      week: fc.integer({ min: 1, max: 12 }),
      dayIndex: fc.integer({ min: 1, max: 4 }),
      durationMin: positiveInteger,
    }),
  ).filter((completions) => completions.length > 0),
  weightEntries: createRecordsArbitrary(
    fc.record({ id, completionId: id, exerciseId: id, weightKg, date }),
  ),
  raceResults: createRecordsArbitrary(
    fc.record({
      id,
      date,
      eventName: text,
      format: tier,
      division,
      isSimulation: fc.boolean(),
      totalSec: positiveInteger,
      runSplitsSec: splits,
      stationSplitsSec: splits,
      transitionsSec: fc.option(fc.nat()),
    }),
  ),
  achievements: createRecordsArbitrary(
    fc.record({
      id: fc.constantFrom(...ACHIEVEMENT_IDS),
      unlockedAt: timestamp,
    }),
  ),
  goalTimes: fc.record({ full: fc.option(positiveInteger), half: fc.option(positiveInteger) }),
  sessionDrafts: createRecordsArbitrary(
    fc.record({
      id,
      cycleNumber: positiveInteger,
      sessionTemplateId: id,
      note: text,
      weights: fc.dictionary(
        id,
        fc.oneof(
          fc.record({ kind: fc.constant('exact'), weightKg }),
          fc.record({ kind: fc.constant('typed'), text, units }),
        ),
        { maxKeys: 3 },
      ),
      substitutions: flags,
      checkedSets: flags,
      countdown: fc.option(
        fc.record({
          setKey: id,
          label: text,
          startedAtMs: fc.maxSafeNat(),
          workSec: fc.nat(),
          restSec: fc.nat(),
        }),
      ),
    }),
  ),
  stopwatch: fc.option(
    fc.record({ format: tier, tapTimesMs: fc.array(fc.maxSafeNat(), { minLength: 1 }) }),
  ),
});
