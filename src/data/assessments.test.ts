import { TIERS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import { listWorkItemSets } from '@test/programme/listSets';
import { getRaceRunM, getRaceVolume } from '@test/programme/raceVolume';

import { getSessionTemplate, listSessionTemplates } from './programme';
import { STATIONS } from './stations';

describe.each(TIERS)('the %s benchmark', (tier) => {
  const benchmarks = listSessionTemplates(tier).filter(
    ({ assessment }) => assessment === 'benchmark',
  );

  it('is in weeks 1, 6 and 10', () => {
    expect(benchmarks.map(({ week }) => week)).toEqual([1, 6, 10]);
  });

  it.each(benchmarks.slice(1))('is unchanged in week $week', (repeat) => {
    expect(repeat).toEqual({ ...benchmarks[0], id: repeat.id, week: repeat.week });
  });

  it('asks for the result in the note', () => {
    expect(benchmarks[0]?.purpose).toContain('result in your note');
  });
});

describe.each(TIERS)('the %s simulation', (tier) => {
  const simulation = getSessionTemplate(tier, 9, 4);

  it('is session 4 of week 9 and no other session', () => {
    const simulations = listSessionTemplates(tier).filter(
      ({ assessment }) => assessment === 'simulation',
    );

    expect(simulations).toEqual([simulation]);
  });

  it('is the whole course in race order, without rests', () => {
    const expectedCourse = STATIONS.flatMap((station) => [
      { id: 'race_pace_run', volume: getRaceRunM(tier), restSec: 0 },
      { id: station.id, volume: getRaceVolume(tier, station), restSec: 0 },
    ]);

    const course = simulation.mainWork.flatMap(listWorkItemSets).map(({ exercise, restSec }) => ({
      id: exercise.id,
      volume: exercise.distanceM ?? exercise.reps,
      restSec,
    }));

    expect(course).toEqual(expectedCourse);
  });

  it('is at race weight', () => {
    const lifts = simulation.exercises.filter(({ loaded }) => loaded);

    expect(findInvalidIds(lifts, ({ loadPercent }) => loadPercent === 100)).toEqual([]);
  });
});
