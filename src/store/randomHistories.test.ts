import fc from 'fast-check';

import { FAILED_WRITE_OUTCOMES } from '@test/durability/FaultyKeyValueStore';
import { type Disk, launchProcess } from '@test/durability/launchProcess';
import { EMPTY_MODEL, type Model } from '@test/durability/model';
import { createOperation, OPERATION_NAMES } from '@test/durability/operations';

const oneInFive = fc.nat(4).map((number) => number === 4);

const faultArbitrary = fc.record({
  outcome: fc.constantFrom(...FAILED_WRITE_OUTCOMES),
  isFatal: oneInFive,
});

const faultsArbitrary = fc.array(
  fc.oneof({ arbitrary: fc.constant(null), weight: 2 }, faultArbitrary),
  { maxLength: 8 },
);

const stepArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom(...OPERATION_NAMES), weight: 4 },
    fc.constant('completeSession' as const),
  ),
  input: fc.record({ index: fc.nat(3), value: fc.integer({ min: 1, max: 400 }) }),
  /** The faults of each attempt. A failed save is retried while attempts remain. */
  attempts: fc.array(faultsArbitrary, { minLength: 1, maxLength: 3 }),
  endsWithRestart: oneInFive,
  launchFaults: faultsArbitrary,
});

const historyArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' });

it('loses no confirmed change and duplicates nothing in 1,000 random histories', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (steps) => {
    const disk: Disk = new Map();
    let app = await launchProcess(disk);
    let confirmed = EMPTY_MODEL;
    // The results of the saves that have failed since. Any one of them may be on the disk.
    let unconfirmed: Model[] = [];

    for (const step of steps) {
      const operation = createOperation(step.name, confirmed, step.input);
      for (const faults of step.attempts) {
        if (operation === null || app.storage.isKilled) break;
        app.storage.faults = faults;
        if (await app.store.dispatch(operation.save)) {
          confirmed = operation.expected;
          unconfirmed = [];
          break;
        }
        unconfirmed.push(operation.expected);
      }
      expect(app.getModel()).toEqual(confirmed);

      if (app.storage.isKilled || step.endsWithRestart || step === steps.at(-1)) {
        app = await launchProcess(disk, step.launchFaults);
        expect(app.getReadFailures()).toEqual([]);
        expect([confirmed, ...unconfirmed]).toContainEqual(app.getModel());
        confirmed = app.getModel();
        unconfirmed = [];
      }
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 1000 });
});
