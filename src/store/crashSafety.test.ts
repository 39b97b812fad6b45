import { getStorageKey } from '@/storage/keys';
import { resetUnreadableData } from '@/store/thunks/loading';
import {
  createFaultAtWrite,
  FAILED_WRITE_OUTCOMES,
  type WriteFault,
} from '@test/durability/FaultyKeyValueStore';
import { type AppProcess, type Disk, launchProcess } from '@test/durability/launchProcess';
import { EMPTY_MODEL, type Model, toModel } from '@test/durability/model';
import {
  createOperation,
  ONBOARDING,
  type Operation,
  OPERATION_NAMES,
  type OperationName,
} from '@test/durability/operations';
import { SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';
import { encodeCollections } from '@test/support/encodeCollections';

const SAMPLE_MODEL = toModel(SAMPLE_COLLECTIONS);
const SAMPLE_DISK: Disk = new Map(encodeCollections(SAMPLE_COLLECTIONS));
const DRAFT_SESSION_INDEX = 2;

function createSampleOperation(name: OperationName): Operation {
  const index = name === 'editDraft' || name === 'completeSession' ? DRAFT_SESSION_INDEX : 0;
  return createOperation(name, SAMPLE_MODEL, { index, value: 77 })!;
}

/** Launches on a copy of `initialDisk` and runs `task`, killed once at each of their writes. */
async function listCrashes<Result>(
  initialDisk: Disk,
  outcome: WriteFault['outcome'],
  task?: (app: AppProcess) => Promise<Result>,
) {
  const crashes: { disk: Disk; result?: Result }[] = [];
  for (;;) {
    const disk = new Map(initialDisk);
    const app = await launchProcess(
      disk,
      createFaultAtWrite(crashes.length, { outcome, isFatal: true }),
    );
    const result = await task?.(app);
    if (!app.storage.isKilled) return crashes;
    crashes.push({ disk, result });
  }
}

async function loadModel(disk: Disk): Promise<Model> {
  const app = await launchProcess(new Map(disk));
  expect(app.getReadFailures()).toEqual([]);
  return app.getModel();
}

describe.each(FAILED_WRITE_OUTCOMES)('a kill at a write that is %s', (outcome) => {
  describe.each([
    { name: 'onboarding', initialDisk: new Map(), initial: EMPTY_MODEL, ...ONBOARDING },
    ...OPERATION_NAMES.map((name) => ({
      name,
      initialDisk: SAMPLE_DISK,
      initial: SAMPLE_MODEL,
      ...createSampleOperation(name),
    })),
  ])('during $name', ({ initialDisk, initial, save, expected }) => {
    const listSaveCrashes = () =>
      listCrashes(initialDisk, outcome, ({ store }) => store.dispatch(save));

    it('leaves all of the change or none, and all once it is confirmed', async () => {
      const crashes = await listSaveCrashes();

      expect(expected).not.toEqual(initial);
      expect(crashes).not.toEqual([]);
      for (const { disk, result: isConfirmed } of crashes) {
        expect(isConfirmed ? [expected] : [initial, expected]).toContainEqual(
          await loadModel(disk),
        );
      }
    });

    it('gives the same data when the next launch is also killed at any write', async () => {
      for (const { disk } of await listSaveCrashes()) {
        const launchCrashes = await listCrashes(disk, outcome);
        const models = await Promise.all(launchCrashes.map((crash) => loadModel(crash.disk)));

        expect(models).toEqual(Array(launchCrashes.length).fill(await loadModel(disk)));
      }
    });
  });

  it('leaves no key after the launch that follows a confirmed delete-all', async () => {
    const { save } = createSampleOperation('deleteAllData');
    const crashes = await listCrashes(SAMPLE_DISK, outcome, ({ store }) => store.dispatch(save));

    expect.hasAssertions();
    for (const { disk } of crashes.filter(({ result: isConfirmed }) => isConfirmed)) {
      await launchProcess(disk);
      expect([...disk.keys()]).toEqual([]);
    }
  });

  it('lets an interrupted recovery reset be finished, and keeps the readable data', async () => {
    const corruptDisk = new Map(SAMPLE_DISK).set(getStorageKey('completions'), '{"schemaVer');
    const resetData = ({ store }: AppProcess) => store.dispatch(resetUnreadableData());

    const crashes = await listCrashes(corruptDisk, outcome, resetData);

    expect(crashes).toHaveLength(2);
    for (const { disk } of crashes) {
      await resetData(await launchProcess(disk));
      expect(await loadModel(disk)).toEqual({ ...SAMPLE_MODEL, sessions: [] });
    }
  });
});
