import { randomUUID } from 'node:crypto';

import { getSessionTemplate } from '@/data/programme';
import type { CompletionInput } from '@/rules/session/completionInput';
import { allDataDeleted, completionUndone, cycleStarted } from '@/store/events';
import { selectCompletions } from '@/store/selectors/stored';
import { goalTimeSet } from '@/store/slices/goalTimes';
import { settingsChanged } from '@/store/slices/plan';
import { raceDeleted, raceSaved } from '@/store/slices/raceResults';
import { draftEdited } from '@/store/slices/sessionDrafts';
import { stopwatchResultSaved, stopwatchTapped } from '@/store/slices/stopwatch';
import { commitAction } from '@/store/thunks/commitAction';
import { completeSession, editCompletion } from '@/store/thunks/completions';
import { createPlan } from '@/store/thunks/plan';
import type { SaveThunk } from '@/store/types';
import type { Completion } from '@/types/completion';
import { SAMPLE_PLAN } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { EMPTY_MODEL, formatSessionKey, type Model, sortDrafts } from './model';

interface OperationInput {
  /** From 0 to 3: the session of week 1, the log entry or the race to act on. */
  index: number;
  /** A positive integer from which every entered value is derived. */
  value: number;
}

export interface Operation {
  save: SaveThunk;
  /** The result of a successful save, worked out without the app's reducers. */
  expected: Model;
}

type ModelWithPlan = Model & { plan: NonNullable<Model['plan']> };
type OperationFactory = (model: ModelWithPlan, input: OperationInput) => Operation | null;

function createRecord(value: number): CompletionInput {
  return { note: `Note ${value}`, weightsKg: { sled_push: value, sled_pull: value / 2 } };
}

function createModelSession(key: string, value: number) {
  return { key, note: `Note ${value}`, weightsKg: [value, value / 2] };
}

function saveForCompletion(index: number, save: (completion: Completion) => SaveThunk): SaveThunk {
  return (dispatch, getState) => dispatch(save(selectCompletions(getState())[index]!));
}

const OPERATION_FACTORIES = {
  editDraft: (model, { index, value }) => {
    const { cycleNumber } = model.plan;
    const sessionTemplateId = getSessionTemplate('full', 1, index + 1).id;
    const draft = { key: formatSessionKey(cycleNumber, sessionTemplateId), note: `Draft ${value}` };
    const drafts = sortDrafts([...model.drafts.filter(({ key }) => key !== draft.key), draft]);
    return {
      save: commitAction(
        draftEdited({ key: { cycleNumber, sessionTemplateId }, patch: { note: draft.note } }),
      ),
      expected: model.sessions.some(({ key }) => key === draft.key) ? model : { ...model, drafts },
    };
  },
  completeSession: (model, { index, value }) => {
    const template = getSessionTemplate('full', 1, index + 1);
    const session = createModelSession(
      formatSessionKey(model.plan.cycleNumber, template.id),
      value,
    );
    const completed = {
      ...model,
      sessions: [...model.sessions, session],
      drafts: model.drafts.filter(({ key }) => key !== session.key),
      hasFirstSessionBadge: true,
    };
    return {
      save: completeSession(template, createRecord(value)),
      expected: model.sessions.some(({ key }) => key === session.key) ? model : completed,
    };
  },
  editCompletion: (model, { index, value }) => {
    const target = model.sessions[index];
    if (!target) return null;
    const sessions = model.sessions.map((session) =>
      session === target ? createModelSession(target.key, value) : session,
    );
    return {
      save: saveForCompletion(index, (completion) =>
        editCompletion(completion, createRecord(value)),
      ),
      expected: { ...model, sessions },
    };
  },
  undoCompletion: (model, { index }) => {
    const target = model.sessions[index];
    if (!target) return null;
    return {
      save: saveForCompletion(index, ({ id }) =>
        commitAction(completionUndone({ completionId: id })),
      ),
      expected: { ...model, sessions: model.sessions.filter((session) => session !== target) },
    };
  },
  changeSettings: (model, { value }) => {
    const units = value % 2 === 0 ? 'kg' : 'lb';
    return {
      save: commitAction(settingsChanged({ units })),
      expected: { ...model, plan: { ...model.plan, units } },
    };
  },
  restartCycle: (model) => {
    const cycleNumber = model.plan.cycleNumber + 1;
    return {
      save: commitAction(cycleStarted({ cycleNumber, startDate: '2027-01-11', tier: 'full' })),
      expected: { ...model, plan: { ...model.plan, cycleNumber }, drafts: [] },
    };
  },
  saveRace: (model, { index, value }) => {
    const race = { id: model.races[index]?.id ?? `race-${value}`, totalSec: 5000 + value };
    const races = model.races.some(({ id }) => id === race.id)
      ? model.races.map((existingRace) => (existingRace.id === race.id ? race : existingRace))
      : [...model.races, race];
    return {
      save: commitAction(raceSaved({ ...SAMPLE_RACE, ...race })),
      expected: { ...model, races },
    };
  },
  deleteRace: (model, { index }) => {
    const target = model.races[index];
    if (!target) return null;
    return {
      save: commitAction(raceDeleted({ raceId: target.id })),
      expected: { ...model, races: model.races.filter((race) => race !== target) },
    };
  },
  setGoalTime: (model, { value }) => ({
    save: commitAction(goalTimeSet({ format: 'full', goalSec: 5000 + value })),
    expected: { ...model, goalSec: 5000 + value },
  }),
  tapStopwatch: (model) => {
    const timeMs = Date.UTC(2028, 0, 1, 0, model.stopwatchTapCount);
    return {
      save: commitAction(stopwatchTapped({ format: 'full', timeMs })),
      expected: { ...model, stopwatchTapCount: model.stopwatchTapCount + 1 },
    };
  },
  saveStopwatchResult: (model, { value }) => {
    const race = { id: randomUUID(), totalSec: 5000 + value };
    const saved = { ...model, races: [...model.races, race], stopwatchTapCount: 0 };
    return {
      save: commitAction(stopwatchResultSaved({ ...SAMPLE_RACE, ...race })),
      expected: model.stopwatchTapCount === 0 ? model : saved,
    };
  },
  deleteAllData: () => ({ save: commitAction(allDataDeleted()), expected: EMPTY_MODEL }),
} satisfies Record<string, OperationFactory>;

export type OperationName = keyof typeof OPERATION_FACTORIES;
export const OPERATION_NAMES = Object.keys(OPERATION_FACTORIES) as OperationName[];

export const ONBOARDING: Operation = {
  save: createPlan(SAMPLE_PLAN),
  expected: { ...EMPTY_MODEL, plan: { cycleNumber: 1, units: 'kg' } },
};

/** Without a plan the only operation is onboarding. Null means that `input.index` has no record. */
export function createOperation(
  name: OperationName,
  model: Model,
  input: OperationInput,
): Operation | null {
  const { plan } = model;
  return plan === null ? ONBOARDING : OPERATION_FACTORIES[name]({ ...model, plan }, input);
}
