import { EMPTY_COLLECTIONS } from '@/types/collections';
import { launchSampleStore } from '@test/durability/launchSampleStore';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { completeSampleSession } from '@test/durability/sampleCollections';
import { flushPromises, launchStore } from '@test/support/launchStore';

import { allDataDeleted } from '../events';
import { selectCollections, selectLoadStatus } from '../selectors/stored';
import { settingsChanged } from '../slices/plan';
import { commitAction } from '../thunks/commitAction';

/** Neither tab hears of the other's writes until the test emits `externalWrites`. */
async function openTwoTabs() {
  const { services, storage, store: firstTab } = await launchSampleStore();
  storage.isShared = true;
  return { storage, firstTab, secondTab: await launchStore(services) };
}

describe('two tabs', () => {
  it('show the same data after one of them saves', async () => {
    const { storage, firstTab, secondTab } = await openTwoTabs();
    await firstTab.dispatch(completeSampleSession());

    storage.externalWrites.emit();
    await flushPromises();

    expect(selectCollections(secondTab.getState())).toEqual(selectCollections(firstTab.getState()));
  });

  it.each([
    { secondDayIndex: 4, expected: [1, 2, 3, 4] },
    { secondDayIndex: 3, expected: [1, 2, 3] },
  ])(
    'store each session once when they complete 3 and $secondDayIndex together',
    async ({ secondDayIndex, expected }) => {
      const { storage, firstTab, secondTab } = await openTwoTabs();

      await Promise.all([
        firstTab.dispatch(completeSampleSession(3)),
        secondTab.dispatch(completeSampleSession(secondDayIndex)),
      ]);

      const { completions } = await loadFromDisk(storage.items);
      expect(completions.map(({ dayIndex }) => dayIndex)).toEqual(expected);
    },
  );

  it('keep both changes to different settings', async () => {
    const { storage, firstTab, secondTab } = await openTwoTabs();

    await firstTab.dispatch(commitAction(settingsChanged({ units: 'lb' })));
    await secondTab.dispatch(commitAction(settingsChanged({ tier: 'half' })));

    expect((await loadFromDisk(storage.items)).plan).toMatchObject({ units: 'lb', tier: 'half' });
  });

  it('do not roll back a failed write over the other tab’s save', async () => {
    const { storage, firstTab, secondTab } = await openTwoTabs();
    storage.shouldFailWrite = () => true;
    await firstTab.dispatch(commitAction(settingsChanged({ units: 'lb' })));
    storage.shouldFailWrite = () => false;

    await secondTab.dispatch(commitAction(settingsChanged({ tier: 'half' })));
    await firstTab.dispatch(completeSampleSession());

    expect((await loadFromDisk(storage.items)).plan).toMatchObject({ units: 'kg', tier: 'half' });
  });

  it('do not restore data that the other tab has deleted', async () => {
    const { storage, firstTab, secondTab } = await openTwoTabs();

    await firstTab.dispatch(commitAction(allDataDeleted()));
    await secondTab.dispatch(completeSampleSession());

    expect(await loadFromDisk(storage.items)).toEqual(EMPTY_COLLECTIONS);
  });

  it('stop an older tab from overwriting a newer version’s data', async () => {
    const { storage, firstTab } = await openTwoTabs();
    const expected = new Map(storage.items.set('sledline/plan', '{"schemaVersion":2}'));

    storage.externalWrites.emit();
    await firstTab.dispatch(completeSampleSession());

    expect(selectLoadStatus(firstTab.getState())).toBe('unreadable');
    expect(storage.items).toEqual(expected);
  });
});
