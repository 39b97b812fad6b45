import type { Completion } from '@/types/completion';
import type { Plan } from '@/types/plan';
import type { LocalDate } from '@/types/primitives';

import { selectCompletions } from '../selectors/stored';
import { planCreated } from '../slices/plan';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';

const DEFAULT_REMINDER_TIME = '07:00';

export type PlanChoices = Pick<
  Plan,
  'tier' | 'startDate' | 'trainingDays' | 'units' | 'division' | 'remindersOn'
>;

/**
 * A log can outlive an unreadable plan. Its cycle continues unless `startDate` is after its last
 * session, where continuing would tick weeks that are still ahead.
 */
function getCycleNumber(lastCompletion: Completion | undefined, startDate: LocalDate): number {
  if (lastCompletion === undefined) return 1;
  const { cycleNumber, date } = lastCompletion;
  return startDate > date ? cycleNumber + 1 : cycleNumber;
}

export function createPlan(choices: PlanChoices): SaveThunk {
  return (dispatch, getState, { createId }) => {
    const plan: Plan = {
      ...choices,
      id: createId(),
      cycleNumber: getCycleNumber(selectCompletions(getState()).at(-1), choices.startDate),
      reminderTime: DEFAULT_REMINDER_TIME,
      healthSync: false,
    };
    return dispatch(commitAction(planCreated(plan)));
  };
}
