import { createAction } from '@reduxjs/toolkit';

import type { Completion, WeightEntry } from '@/types/completion';
import type { Plan } from '@/types/plan';

// Actions that more than one slice handles.

export const sessionCompleted = createAction<{ completion: Completion; weights: WeightEntry[] }>(
  'sessionCompleted',
);

/** `weights` replaces all the weight entries of the completion. */
export const completionEdited = createAction<{
  completionId: string;
  note: string;
  weights: WeightEntry[];
}>('completionEdited');

export const completionUndone = createAction<{ completionId: string }>('completionUndone');

export const cycleStarted =
  createAction<Pick<Plan, 'cycleNumber' | 'startDate' | 'tier'>>('cycleStarted');

export const allDataDeleted = createAction('allDataDeleted');

/** Changes no slice. Committing it finishes interrupted writes and unlocks earned achievements. */
export const appLaunched = createAction('appLaunched');
