import { createHash } from 'node:crypto';

import { launchProcess } from '@test/durability/launchProcess';
import { loadFromDisk } from '@test/durability/loadFromDisk';

import { CURRENT_FORMAT_VERSION } from './envelope';
import format1 from './fixtures/format-1.json';
import { getStorageKey, ITEM_NAMES } from './keys';

/** Never edit a fixture or its checksum. A new format gets a new fixture: see docs/storage.md. */
const FIXTURES = [
  {
    version: 1,
    fixture: format1,
    sha256: '20852ae74981c2a59099cb39a1a3025b6930a81e1b72f2b42692513442745373',
  },
];

describe.each(FIXTURES)('the fixture of format $version', ({ fixture, sha256 }) => {
  it('is unchanged', () => {
    expect(createHash('sha256').update(JSON.stringify(fixture)).digest('hex')).toBe(sha256);
  });

  it('loads whole', async () => {
    const disk = new Map(Object.entries(fixture.items));

    expect(await loadFromDisk(disk)).toMatchObject(fixture.collections);
  });

  it('is still whole after a launch has checkpointed its journal', async () => {
    const disk = new Map(Object.entries(fixture.items));

    await launchProcess(disk);

    expect(disk.has(getStorageKey('journal'))).toBe(false);
    expect(await loadFromDisk(disk)).toMatchObject(fixture.collections);
  });
});

it('has a fixture of the current format that fills every collection and the journal', () => {
  const items =
    FIXTURES.find(({ version }) => version === CURRENT_FORMAT_VERSION)?.fixture.items ?? {};

  expect(Object.keys(items).sort()).toEqual(ITEM_NAMES.map(getStorageKey).sort());
});
