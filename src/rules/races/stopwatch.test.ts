import fc from 'fast-check';

import { buildStopwatch, EVEN_LAPS_SEC } from '@test/races/buildStopwatch';

import { sumSplits } from './splitSum';
import {
  getSimulationDetails,
  getStopwatchTimes,
  listLaps,
  readStopwatch,
  recordTap,
} from './stopwatch';
import { buildTargets } from './targets';

fc.configureGlobal({ seed: 3 });

const LAPS = listLaps(buildTargets({ format: 'full', division: 'open_m', totalSec: 5400 }, null));

describe('listLaps', () => {
  it('puts a transition between each two segments', () => {
    expect(LAPS).toHaveLength(31);
    expect(LAPS.slice(0, 3)).toMatchObject([
      { segment: { id: 'run_1' }, isTransition: false, targetStartSec: 0, targetEndSec: 291 },
      { segment: { id: 'ski_erg' }, isTransition: true, targetStartSec: 291, targetEndSec: 321 },
      { segment: { id: 'ski_erg' }, isTransition: false, targetStartSec: 321, targetEndSec: 599 },
    ]);
  });
});

describe('recordTap', () => {
  it('ignores a double tap', () => {
    expect(recordTap(buildStopwatch([300]), 300_400).tapTimesMs).toEqual([0, 300_000]);
  });

  it('ignores a tap after the finish', () => {
    const stopwatch = buildStopwatch(EVEN_LAPS_SEC);
    expect(recordTap(stopwatch, 6_000_000)).toBe(stopwatch);
  });

  it('keeps taps in order after the system clock is set back', () => {
    expect(recordTap(buildStopwatch([300]), 100_000).tapTimesMs).toEqual([0, 300_000, 301_000]);
  });
});

describe('readStopwatch, after a run 11 seconds under its target', () => {
  const stopwatch = buildStopwatch([280]);

  it('holds the lead while the next lap is within its target', () => {
    expect(readStopwatch(stopwatch, LAPS[1]!, 290_900)).toEqual({
      clockSec: 290,
      lapSec: 10,
      behindSec: -11,
    });
  });

  it('loses the lead as the next lap overruns', () => {
    expect(readStopwatch(stopwatch, LAPS[1]!, 330_000).behindSec).toBe(9);
  });

  it('shows zero for a tick from before the last tap', () => {
    expect(readStopwatch(stopwatch, LAPS[1]!, 279_800).lapSec).toBe(0);
  });
});

describe('getStopwatchTimes', () => {
  it('separates segments from transitions', () => {
    expect(getStopwatchTimes(buildStopwatch([280, 20, 270, 25]))).toEqual({
      run_1: 280,
      ski_erg: 270,
      transitions: 45,
      total: 595,
    });
  });

  it('loses no time to rounding', () => {
    const lapsSec = fc.array(fc.double({ min: 1, max: 900, noNaN: true }), {
      minLength: 31,
      maxLength: 31,
    });
    fc.assert(
      fc.property(lapsSec, (laps) => {
        const stopwatch = buildStopwatch(laps);
        const elapsedSec = Math.floor(stopwatch.tapTimesMs.at(-1)! / 1000);
        expect(sumSplits(getStopwatchTimes(stopwatch)).sumSec).toBe(elapsedSec);
      }),
    );
  });
});

describe('getSimulationDetails', () => {
  it('dates a simulation that passes midnight by its local start', () => {
    const stopwatch = buildStopwatch(EVEN_LAPS_SEC, new Date('2027-03-13T23:50').getTime());
    expect(getSimulationDetails(stopwatch, 'open_m').date).toBe('2027-03-13');
  });
});
