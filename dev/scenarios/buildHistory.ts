import dayjs from 'dayjs';

import { listSessionTemplates } from '@/data/programme';
import { listSessionDates, shiftDate } from '@/rules/calendar';
import { roundToStep } from '@/rules/numbers';
import { getSuggestedWeightKg } from '@/rules/weights/raceLoads';
import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';
import type { Completion, WeightEntry } from '@/types/completion';
import { type Plan, SESSIONS_PER_CYCLE } from '@/types/plan';
import type { Exercise, SessionTemplate } from '@/types/programme';

export const DAYS_BETWEEN_CYCLE_STARTS = 91;

const NOTES = [
  'Felt strong. The last round was the quickest.',
  '',
  'Legs heavy after a short night, so I kept it smooth and took the full rests.',
  '',
  'Grip went first. Chalk next time.',
];

export const SAMPLE_PLAN: Plan = {
  id: 'sample-plan',
  tier: 'full',
  startDate: '2027-01-11',
  trainingDays: [1, 2, 4, 6],
  units: 'kg',
  division: 'open_m',
  cycleNumber: 1,
  reminderTime: '07:00',
  remindersOn: false,
  healthSync: false,
};

export interface HistoryOptions extends Partial<Omit<Plan, 'cycleNumber'>> {
  /** Completed in order. Every 48 fill a cycle, and `startDate` is the start of the last cycle. */
  sessionCount?: number;
}

/** As long as a real UUID, so that sample data has a realistic size. */
function formatSampleId(sessionNumber: number, recordIndex: number): string {
  const prefix = String(sessionNumber).padStart(8, '0');
  return `${prefix}-0000-4000-8000-${String(recordIndex).padStart(12, '0')}`;
}

function getSampleWeightKg(exercise: Exercise, week: number, plan: Plan): number {
  const stepKg = exercise.loadStep?.kg ?? 1;
  const baseKg = exercise.loadNote === 'per hand' ? 14 : 40;
  return getSuggestedWeightKg(exercise, plan) ?? roundToStep(baseKg * (1 + week / 25), stepKg);
}

function buildCompletion(template: SessionTemplate, plan: Plan, sessionNumber: number): Completion {
  const { tier, week, dayIndex, durationMin } = template;
  const date = listSessionDates(plan, week)[dayIndex - 1] ?? plan.startDate;
  return {
    id: formatSampleId(sessionNumber, 0),
    cycleNumber: plan.cycleNumber,
    sessionTemplateId: template.id,
    completedAt: dayjs(`${date}T06:30`).toISOString(),
    note: NOTES[sessionNumber % NOTES.length] ?? '',
    healthSampleId: null,
    healthWritePending: false,
    date,
    tier,
    week,
    dayIndex,
    durationMin,
  };
}

/** Builds the collections of an athlete who has trained on schedule at the suggested loads. */
export function buildHistory({
  sessionCount = 0,
  ...planFields
}: HistoryOptions = {}): Collections {
  const cycleCount = Math.max(Math.ceil(sessionCount / SESSIONS_PER_CYCLE), 1);
  const plan: Plan = { ...SAMPLE_PLAN, ...planFields, cycleNumber: cycleCount };
  const completions: Completion[] = [];
  const weightEntries: WeightEntry[] = [];

  for (let cycleNumber = 1; cycleNumber <= cycleCount; cycleNumber += 1) {
    const startDate = shiftDate(
      plan.startDate,
      (cycleNumber - cycleCount) * DAYS_BETWEEN_CYCLE_STARTS,
    );
    const templates = listSessionTemplates(plan.tier).slice(0, sessionCount - completions.length);
    for (const template of templates) {
      const sessionNumber = completions.length;
      const completion = buildCompletion(
        template,
        { ...plan, cycleNumber, startDate },
        sessionNumber,
      );
      const lifts = new Map(
        template.exercises.filter(({ loaded }) => loaded).map((lift) => [lift.id, lift]),
      );
      completions.push(completion);
      weightEntries.push(
        ...[...lifts.values()].map((exercise, index) => ({
          id: formatSampleId(sessionNumber, index + 1),
          completionId: completion.id,
          exerciseId: exercise.id,
          weightKg: getSampleWeightKg(exercise, template.week, plan),
          date: completion.date,
        })),
      );
    }
  }
  return { ...EMPTY_COLLECTIONS, plan, completions, weightEntries };
}
