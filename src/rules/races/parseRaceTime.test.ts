import { parseRaceTime } from './parseRaceTime';

describe('parseRaceTime', () => {
  it.each(['1:30', '1.30', '130', '90'])('offers 1:30:00 for a Full total of %p', (text) => {
    expect(parseRaceTime(text, 'total', 'full')).toMatchObject({ ok: false, suggestedSec: 5400 });
  });

  it('offers 45:00 for a Half total of 45', () => {
    expect(parseRaceTime('45', 'total', 'half')).toMatchObject({ ok: false, suggestedSec: 2700 });
  });

  it('offers 5:00 for a split of 5', () => {
    expect(parseRaceTime('5', 'run_1', 'full')).toMatchObject({ ok: false, suggestedSec: 300 });
  });

  it.each([
    ['4:60', 'run_1', 'Seconds must be under 60.'],
    ['0:30', 'run_1', '0:30 is too short for a run. The minimum is 1:00.'],
    ['0:00', 'row', '0:00 is too short for a station. The minimum is 0:15.'],
    ['4:28:00', 'row', '4:28:00 is too long for a station. The maximum is 3:00:00.'],
    ['20:00', 'total', '20:00 is too short for a Full race. The minimum is 30:00.'],
    ['90:00:00', 'total', '90:00:00 is too long for a Full race. The maximum is 10:00:00.'],
  ] as const)('refuses %p for %s with no suggestion', (text, id, message) => {
    expect(parseRaceTime(text, id, 'full')).toEqual({ ok: false, message });
  });

  it.each([
    ['53:00', 'total', 3180],
    ['5:00:00', 'total', 18_000],
    ['1:05:00', 'wall_balls', 3900],
    ['0:00', 'transitions', 0],
  ] as const)('accepts the extreme time %p for %s', (text, id, value) => {
    expect(parseRaceTime(text, id, 'full')).toEqual({ ok: true, value });
  });
});
