import type { SessionTemplate } from '@/types/programme';

import { joinWeek } from './joinWeek';
import { getMovement } from './movements';
import type { WorkItemRecord } from './records';

const SLED_PUSH = { id: 'sled_push', distanceM: 25 };
const BACK_SQUAT = { id: 'back_squat', reps: 5 };
const ROW = { id: 'row', distanceM: 250 };

function joinMainWork(mainWork: WorkItemRecord[]): SessionTemplate | undefined {
  return joinWeek('half', {
    week: 2,
    focus: 'Focus.',
    sessions: [
      {
        id: 'half-w02-d1',
        kind: 'strength',
        title: 'Title',
        purpose: 'Purpose.',
        rpe: 6,
        durationMin: 30,
        warmUp: [{ id: 'warm_up_jog', distanceM: 400 }],
        mainWork,
        coolDown: [],
      },
    ],
  }).sessions[0];
}

describe('joinWeek', () => {
  it('adds the tier, week and 1-based dayIndex to a session', () => {
    expect(joinMainWork([SLED_PUSH])).toMatchObject({ tier: 'half', week: 2, dayIndex: 1 });
  });

  it('merges an exercise with its movement and the default dose', () => {
    expect(joinMainWork([SLED_PUSH])?.exercises).toEqual([
      {
        ...getMovement('sled_push'),
        sets: 1,
        reps: null,
        distanceM: 25,
        durationSec: null,
        restSec: 0,
        loadPercent: null,
        effort: null,
      },
    ]);
  });

  it('defaults to the effort in the catalogue', () => {
    const session = joinMainWork([BACK_SQUAT]);

    expect(session?.exercises).toMatchObject([{ effort: 'Leave 2 reps in reserve' }]);
  });

  it('prefers the effort that the session prescribes', () => {
    const session = joinMainWork([{ ...BACK_SQUAT, effort: 'Light' }]);

    expect(session?.exercises).toMatchObject([{ effort: 'Light' }]);
  });

  it('defaults the rest between the rounds of a circuit to zero', () => {
    const session = joinMainWork([{ name: 'Pair', rounds: 3, exercises: [ROW, SLED_PUSH] }]);

    expect(session?.mainWork).toMatchObject([{ kind: 'circuit', rounds: 3, restSec: 0 }]);
  });

  it('flattens straight sets and circuits into exercises, in order', () => {
    const circuit = { name: 'Pair', rounds: 3, exercises: [ROW, SLED_PUSH] };
    const session = joinMainWork([BACK_SQUAT, circuit]);

    expect(session?.exercises.map(({ id }) => id)).toEqual(['back_squat', 'row', 'sled_push']);
  });

  it('appends a drill to the warm-up for each station that the main work omits', () => {
    expect(joinMainWork([ROW, SLED_PUSH])?.warmUp.map(({ id }) => id)).toEqual([
      'warm_up_jog',
      'ski_erg_drill',
      'sled_pull_drill',
      'burpee_drill',
      'farmers_carry_drill',
      'lunge_drill',
      'wall_ball_drill',
    ]);
  });
});
