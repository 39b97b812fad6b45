import type { SessionTemplate } from '@/types/programme';
import {
  ALL_SESSIONS,
  listAllExercises,
  sumWeek,
  TIERS,
  WEEK_NUMBERS,
} from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import { listWorkItemSets } from '@test/programme/listSets';

import { getProgrammeWeek, getSessionTemplate, listSessionTemplates } from './programme';
import { STATIONS } from './stations';

/** Omits loads, rests and text, so that sessions must differ in movements or doses. */
function serialiseMainWork({ mainWork }: SessionTemplate): string {
  return mainWork
    .flatMap(listWorkItemSets)
    .map(
      ({ exercise: { id, reps, distanceM, durationSec } }) =>
        `${id}:${reps ?? distanceM ?? durationSec}`,
    )
    .join();
}

describe('every session', () => {
  it('has an id that encodes its tier, week and dayIndex', () => {
    const invalidIds = findInvalidIds(
      ALL_SESSIONS,
      ({ id, tier, week, dayIndex }) =>
        id === `${tier}-w${String(week).padStart(2, '0')}-d${dayIndex}`,
    );

    expect(invalidIds).toEqual([]);
  });

  it('includes all eight stations', () => {
    const invalidIds = findInvalidIds(ALL_SESSIONS, (session) => {
      const stationIds = listAllExercises(session).map(({ stationId }) => stationId);
      return STATIONS.every(({ id }) => stationIds.includes(id));
    });

    expect(invalidIds).toEqual([]);
  });

  it('has no weight field in its warm-up or cool-down', () => {
    const invalidIds = findInvalidIds(ALL_SESSIONS, ({ warmUp, coolDown }) =>
      [...warmUp, ...coolDown].every(({ loaded }) => !loaded),
    );

    expect(invalidIds).toEqual([]);
  });

  it('has its first weight field, if any, within the first two work items', () => {
    const loadedSessions = ALL_SESSIONS.filter(({ exercises }) =>
      exercises.some(({ loaded }) => loaded),
    );

    const invalidIds = findInvalidIds(loadedSessions, ({ mainWork }) => {
      const openingSets = mainWork.slice(0, 2).flatMap(listWorkItemSets);
      return openingSets.some(({ exercise }) => exercise.loaded);
    });

    expect(invalidIds).toEqual([]);
  });

  it('has one loadPercent per movement', () => {
    const invalidIds = findInvalidIds(ALL_SESSIONS, ({ exercises }) => {
      const loadPercentsById = new Map(exercises.map(({ id, loadPercent }) => [id, loadPercent]));
      return exercises.every(({ id, loadPercent }) => loadPercentsById.get(id) === loadPercent);
    });

    expect(invalidIds).toEqual([]);
  });

  it.each(['back_squat', 'deadlift'])('precedes %s with build-up sets', (liftId) => {
    const invalidIds = findInvalidIds(ALL_SESSIONS, ({ exercises }) =>
      exercises.every(
        ({ id }, index) => id !== liftId || exercises[index - 1]?.id === 'ramp_up_sets',
      ),
    );

    expect(invalidIds).toEqual([]);
  });
});

describe.each(TIERS)('the %s tier', (tier) => {
  const nonBenchmarkSessions = listSessionTemplates(tier).filter(
    ({ assessment }) => assessment !== 'benchmark',
  );

  it.each(WEEK_NUMBERS)('has one session of each kind in week %i', (week) => {
    const kinds = getProgrammeWeek(tier, week).sessions.map(({ kind }) => kind);

    expect(kinds.sort()).toEqual(['easy_aerobic', 'hybrid', 'quality_run', 'strength']);
  });

  it('repeats no main work except the benchmark', () => {
    const serialisedWork = nonBenchmarkSessions.map(serialiseMainWork);

    const duplicateIds = findInvalidIds(
      nonBenchmarkSessions,
      (session, index) => serialisedWork.indexOf(serialiseMainWork(session)) === index,
    );

    expect(duplicateIds).toEqual([]);
  });

  it('repeats no title except the benchmark', () => {
    const titles = nonBenchmarkSessions.map(({ title }) => title);

    expect(titles).toEqual([...new Set(titles)]);
  });

  it.each([1, 2])('opens session %i of week 1 with straight sets of sled push', (dayIndex) => {
    expect(getSessionTemplate(tier, 1, dayIndex).mainWork[0]).toMatchObject({
      kind: 'sets',
      exercise: { id: 'sled_push', loaded: true },
    });
  });

  it.each(['sled_push', 'back_squat'])(
    'prescribes %s every week, for a chart without gaps',
    (liftId) => {
      const weeks = listSessionTemplates(tier)
        .filter(({ exercises }) => exercises.some(({ id }) => id === liftId))
        .map(({ week }) => week);

      expect([...new Set(weeks)]).toEqual(WEEK_NUMBERS);
    },
  );
});

describe('the half tier', () => {
  it.each(WEEK_NUMBERS)('has fewer exercises than the full tier in week %i', (week) => {
    const halfCount = sumWeek('half', week, ({ exercises }) => exercises.length);
    const fullCount = sumWeek('full', week, ({ exercises }) => exercises.length);

    expect(halfCount).toBeLessThan(fullCount);
  });
});
