import type { Circuit, Exercise } from '@/types/programme';
import { ALL_SESSIONS, listAllExercises } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';

function findSessionsWithInvalidExercise(isValid: (exercise: Exercise) => boolean): string[] {
  return findInvalidIds(ALL_SESSIONS, (session) => listAllExercises(session).every(isValid));
}

function findSessionsWithInvalidCircuit(isValid: (circuit: Circuit) => boolean): string[] {
  return findInvalidIds(ALL_SESSIONS, ({ mainWork }) =>
    mainWork.filter((item) => item.kind === 'circuit').every(isValid),
  );
}

describe('every exercise', () => {
  it('has exactly one of reps, distanceM and durationSec', () => {
    const sessionIds = findSessionsWithInvalidExercise(
      ({ reps, distanceM, durationSec }) =>
        [reps, distanceM, durationSec].filter((dose) => dose !== null).length === 1,
    );

    expect(sessionIds).toEqual([]);
  });

  it('has a rest exactly when it has several sets', () => {
    const sessionIds = findSessionsWithInvalidExercise(({ sets, restSec }) =>
      sets > 1 ? restSec > 0 : restSec === 0,
    );

    expect(sessionIds).toEqual([]);
  });

  it('has a loadPercent exactly when it is a station lift', () => {
    const sessionIds = findSessionsWithInvalidExercise(({ loaded, stationId, loadPercent }) =>
      loaded && stationId !== null ? loadPercent !== null : loadPercent === null,
    );

    expect(sessionIds).toEqual([]);
  });

  it('states its reps in reserve when it is any other lift', () => {
    const sessionIds = findSessionsWithInvalidExercise(
      ({ loaded, stationId, effort }) =>
        !loaded || stationId !== null || /\d reps in reserve/.test(effort ?? ''),
    );

    expect(sessionIds).toEqual([]);
  });

  it('has a distance and an effort when it is a run', () => {
    const sessionIds = findSessionsWithInvalidExercise(
      ({ runPace, distanceM, effort }) =>
        runPace === null || (distanceM !== null && effort !== null),
    );

    expect(sessionIds).toEqual([]);
  });
});

describe('every circuit', () => {
  it('has one set of each exercise per round', () => {
    const sessionIds = findSessionsWithInvalidCircuit(({ exercises }) =>
      exercises.every(({ sets }) => sets === 1),
    );

    expect(sessionIds).toEqual([]);
  });

  it('separates its rounds with a rest or a recovery jog', () => {
    const sessionIds = findSessionsWithInvalidCircuit(
      ({ rounds, restSec, exercises }) =>
        rounds === 1 || restSec > 0 || exercises.at(-1)?.id === 'recovery_jog',
    );

    expect(sessionIds).toEqual([]);
  });
});
