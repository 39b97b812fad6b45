import fc from 'fast-check';

import { getSessionTemplate } from '@/data/programme';
import { listBlockProgress } from '@/rules/progress';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import type { AppStore } from '../createAppStore';
import { completionUndone, cycleStarted } from '../events';
import { selectCycleProgress } from './progress';
import { selectCompletions, selectPlan } from './stored';
import { settingsChanged } from '../slices/plan';
import { commitAction } from '../thunks/commitAction';
import { completeSession } from '../thunks/completions';

interface Operation {
  kind: 'complete' | 'undo' | 'changeTier' | 'restart';
  week: number;
  dayIndex: number;
}

/** Weeks on either side of each block boundary, so that operations often hit the same session. */
const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  kind: fc.oneof(
    { weight: 12, arbitrary: fc.constant('complete') },
    { weight: 6, arbitrary: fc.constantFrom('undo', 'changeTier') },
    { weight: 1, arbitrary: fc.constant('restart') },
  ),
  week: fc.constantFrom(3, 4, 6, 7, 9, 10),
  dayIndex: fc.constantFrom(1, 4),
});

async function applyToStore(store: AppStore, { kind, week, dayIndex }: Operation) {
  const { tier, cycleNumber, startDate } = selectPlan(store.getState());
  const completion = selectCompletions(store.getState()).find(
    (candidate) =>
      candidate.cycleNumber === cycleNumber &&
      candidate.week === week &&
      candidate.dayIndex === dayIndex,
  );
  const thunks = {
    complete: completeSession(getSessionTemplate(tier, week, dayIndex), {
      note: '',
      weightsKg: {},
    }),
    undo: commitAction(completionUndone({ completionId: completion?.id ?? 'absent' })),
    changeTier: commitAction(settingsChanged({ tier: tier === 'full' ? 'half' : 'full' })),
    restart: commitAction(cycleStarted({ cycleNumber: cycleNumber + 1, startDate, tier })),
  };
  await store.dispatch(thunks[kind]);
}

function countExpectedByBlock(operations: Operation[]) {
  const weeksBySession = new Map<string, number>();
  for (const { kind, week, dayIndex } of operations) {
    if (kind === 'complete') weeksBySession.set(`${week}/${dayIndex}`, week);
    if (kind === 'undo') weeksBySession.delete(`${week}/${dayIndex}`);
    if (kind === 'restart') weeksBySession.clear();
  }
  const blockNumbers = [...weeksBySession.values()].map((week) => Math.ceil(week / 3));
  return [1, 2, 3, 4].map(
    (blockNumber) => blockNumbers.filter((number) => number === blockNumber).length,
  );
}

describe('selectCycleProgress', () => {
  it('agrees with a simple count after any completions, undos, tier changes and restarts', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary, { maxLength: 50, size: 'max' }),
        async (operations) => {
          const store = await launchStore(createTestServices({ collections: buildHistory() }));

          for (const operation of operations) await applyToStore(store, operation);

          const blocks = listBlockProgress(selectCycleProgress(store.getState()));
          expect(blocks.map(({ completedCount }) => completedCount)).toEqual(
            countExpectedByBlock(operations),
          );
        },
      ),
      { seed: 20270111, numRuns: 150 },
    );
  });
});
