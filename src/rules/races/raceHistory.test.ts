import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { findPreviousRace, findSourceRace, sortRacesLatestFirst } from './raceHistory';

const spring = { ...SAMPLE_RACE, id: 'spring', date: '2026-04-12' };
const summerHalf = { ...SAMPLE_RACE, id: 'summer', date: '2026-07-05', format: 'half' as const };
const autumn = { ...SAMPLE_RACE, id: 'autumn', date: '2026-11-21' };
const simulation = { ...SAMPLE_RACE, id: 'simulation', date: '2027-01-09', isSimulation: true };
const sortedRaces = [simulation, autumn, summerHalf, spring];

describe('sortRacesLatestFirst', () => {
  it('orders by date', () => {
    expect(sortRacesLatestFirst([autumn, spring, simulation, summerHalf])).toEqual(sortedRaces);
  });

  it('breaks a tie by the race entered last', () => {
    const sameDay = { ...autumn, id: 'same-day' };
    expect(sortRacesLatestFirst([autumn, sameDay])).toEqual([sameDay, autumn]);
  });
});

describe('findSourceRace', () => {
  it('prefers a real race to a newer simulation', () => {
    expect(findSourceRace(sortedRaces, 'full')).toBe(autumn);
  });

  it('uses a simulation while its format has no real race', () => {
    expect(findSourceRace([simulation, summerHalf], 'full')).toBe(simulation);
  });

  it('ignores the other format', () => {
    expect(findSourceRace([autumn], 'half')).toBeNull();
  });
});

describe('findPreviousRace', () => {
  it('skips the other format', () => {
    expect(findPreviousRace(sortedRaces, autumn)).toBe(spring);
  });

  it('finds none before the first race', () => {
    expect(findPreviousRace(sortedRaces, spring)).toBeNull();
  });
});
