import { describeReading, formatSegmentWork, formatTargetPace } from './raceText';
import { findSegment } from './segments';

describe('formatTargetPace', () => {
  it.each([
    ['run_1', 'full', '5:00/km'],
    ['run_1', 'half', '10:00/km'],
    ['ski_erg', 'full', '2:30/500 m'],
    ['row', 'half', '5:00/500 m'],
    ['sled_push', 'full', null],
    ['wall_balls', 'full', null],
  ] as const)('gives a 5:00 %s in a %s race the pace %p', (id, format, expectedPace) => {
    expect(formatTargetPace({ segment: findSegment(id)!, targetSec: 300 }, format)).toBe(
      expectedPace,
    );
  });
});

describe('formatSegmentWork', () => {
  it.each([
    ['run_1', '500 m'],
    ['sled_push', '25 m · Race 152 kg, including sled'],
    ['wall_balls', '50 reps · Race 6 kg, 3 m target'],
  ] as const)('halves the work of %s, but not the load', (id, expectedText) => {
    const plan = { division: 'open_m', units: 'kg' } as const;
    expect(formatSegmentWork(findSegment(id)!, 'half', plan)).toBe(expectedText);
  });
});

describe('describeReading', () => {
  it('shows how bare digits are read', () => {
    expect(describeReading('10000', 3600)).toBe('Reads as 1:00:00');
  });
});
