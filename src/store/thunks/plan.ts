import type { Plan } from '@/types/plan';

import { selectCompletions } from '../selectors/stored';
import { planCreated } from '../slices/plan';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';

const DEFAULT_REMINDER_TIME = '07:00';

export type PlanChoices = Pick<
  Plan,
  'tier' | 'startDate' | 'trainingDays' | 'units' | 'division' | 'remindersOn'
>;

export function createPlan(choices: PlanChoices): SaveThunk {
  return (dispatch, getState, { createId }) => {
    // A log can outlive an unreadable plan. Its latest cycle then continues.
    const cycleNumber = selectCompletions(getState()).at(-1)?.cycleNumber ?? 1;
    const plan: Plan = {
      ...choices,
      id: createId(),
      cycleNumber,
      reminderTime: DEFAULT_REMINDER_TIME,
      healthSync: false,
    };
    return dispatch(commitAction(planCreated(plan)));
  };
}
