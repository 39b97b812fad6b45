import type { Tier } from '@/types/plan';
import type { Exercise, ProgrammeWeek, SessionTemplate, WorkItem } from '@/types/programme';

import { getDefaultEffort, getMovement } from './movements';
import type { ExerciseRecord, SessionRecord, WeekRecord, WorkItemRecord } from './records';
import techniqueLapJson from './techniqueLap.json';

type TemplateKey = Pick<SessionTemplate, 'tier' | 'week' | 'dayIndex'>;

/** Joins a week file with the movement catalogue and fills in the omitted defaults. */
export function joinWeek(tier: Tier, { week, focus, sessions }: WeekRecord): ProgrammeWeek {
  return {
    week,
    focus,
    sessions: sessions.map((record, index) =>
      joinSession(record, { tier, week, dayIndex: index + 1 }),
    ),
  };
}

function joinSession(record: SessionRecord, position: TemplateKey): SessionTemplate {
  const mainWork = record.mainWork.map(joinWorkItem);
  const exercises = mainWork.flatMap((item) =>
    item.kind === 'circuit' ? item.exercises : [item.exercise],
  );
  return {
    ...record,
    ...position,
    assessment: record.assessment ?? null,
    warmUp: [...record.warmUp.map(joinExercise), ...createTechniqueLap(position.tier, exercises)],
    mainWork,
    exercises,
    coolDown: record.coolDown.map(joinExercise),
  };
}

/** Returns one drill for each station that `mainExercises` omits, in race order. */
function createTechniqueLap(tier: Tier, mainExercises: Exercise[]): Exercise[] {
  const mainStationIds = new Set(mainExercises.map((exercise) => exercise.stationId));
  return techniqueLapJson[tier]
    .map(joinExercise)
    .filter((drill) => !mainStationIds.has(drill.stationId));
}

function joinWorkItem(record: WorkItemRecord): WorkItem {
  if ('exercises' in record) {
    return {
      kind: 'circuit',
      name: record.name,
      rounds: record.rounds,
      restSec: record.restSec ?? 0,
      exercises: record.exercises.map(joinExercise),
    };
  }
  return { kind: 'sets', exercise: joinExercise(record) };
}

function joinExercise(record: ExerciseRecord): Exercise {
  return {
    ...getMovement(record.id),
    sets: record.sets ?? 1,
    reps: record.reps ?? null,
    distanceM: record.distanceM ?? null,
    durationSec: record.durationSec ?? null,
    restSec: record.restSec ?? 0,
    loadPercent: record.loadPercent ?? null,
    effort: record.effort ?? getDefaultEffort(record.id),
  };
}
