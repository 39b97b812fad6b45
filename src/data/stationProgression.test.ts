import type { BlockId, Exercise, SessionTemplate } from '@/types/programme';
import { ALL_SESSIONS, TIERS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import { getRaceVolume } from '@test/programme/raceVolume';
import { sumStationVolume } from '@test/programme/sessionMetrics';

import { getBlockForWeek } from './blocks';
import { getProgrammeWeek } from './programme';
import { STATIONS } from './stations';

/** Omits the benchmark repeats, which keep their Foundation load. */
function listBlockSessions(blockId: BlockId): SessionTemplate[] {
  return ALL_SESSIONS.filter(({ week, assessment }) => {
    const isBenchmarkRepeat = assessment === 'benchmark' && week > 1;
    return getBlockForWeek(week).id === blockId && !isBenchmarkRepeat;
  });
}

function isLoadInRange({ loadPercent }: Exercise, min: number, max: number): boolean {
  return loadPercent === null || (loadPercent >= min && loadPercent <= max);
}

function isShortSledSet({ id, distanceM }: Exercise): boolean {
  return ['sled_push', 'sled_pull'].includes(id) && distanceM !== null && distanceM <= 25;
}

describe('station loads', () => {
  it.each([
    { blockId: 'foundation', min: 60, max: 75 },
    { blockId: 'build', min: 80, max: 100 },
    { blockId: 'race_prep', min: 0, max: 100 },
  ] as const)('are $min to $max percent of race weight in $blockId', ({ blockId, min, max }) => {
    const invalidIds = findInvalidIds(listBlockSessions(blockId), ({ exercises }) =>
      exercises.every((exercise) => isLoadInRange(exercise, min, max)),
    );

    expect(invalidIds).toEqual([]);
  });

  it('are race weight in peak, or up to 115 percent for sled sets of at most 25 m', () => {
    const invalidIds = findInvalidIds(listBlockSessions('peak'), ({ exercises }) =>
      exercises.every((exercise) =>
        isLoadInRange(exercise, 100, isShortSledSet(exercise) ? 115 : 100),
      ),
    );

    expect(invalidIds).toEqual([]);
  });
});

describe.each(TIERS)('station volume in the %s tier', (tier) => {
  it.each(STATIONS)('reaches race volume for $id in at least two of weeks 5 to 10', (station) => {
    const raceVolumeWeeks = [5, 6, 7, 8, 9, 10].filter((week) =>
      getProgrammeWeek(tier, week).sessions.some(
        (session) => sumStationVolume(session, station.id) >= getRaceVolume(tier, station),
      ),
    );

    expect(raceVolumeWeeks.length).toBeGreaterThanOrEqual(2);
  });
});
