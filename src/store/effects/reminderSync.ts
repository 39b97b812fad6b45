import { createSelector } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { getCycleProgress } from '@/rules/progress';

import { subscribeToActions } from './subscribeToActions';
import { selectToday } from '../selectors/progress';
import { selectCollections, selectCompletions, selectLoadStatus } from '../selectors/stored';
import { rescheduleReminders } from '../thunks/reminders';
import type { EffectThunk, RootState } from '../types';

/** Changes only with the data that reminders depend on: never with a note, a weight or units. */
const selectReminderFingerprint = createSelector(
  [
    selectLoadStatus,
    (state: RootState) => selectCollections(state).plan,
    selectCompletions,
    selectToday,
  ],
  (loadStatus, plan, completions, today) => {
    if (loadStatus !== 'ready' || !plan?.remindersOn) return loadStatus;
    const { tier, startDate, trainingDays, reminderTime, cycleNumber } = plan;
    const completedIndexes = [...getCycleProgress(completions, cycleNumber).keys()];
    return JSON.stringify([today, tier, startDate, trainingDays, reminderTime, completedIndexes]);
  },
);

/** Reschedules reminders at launch, after each relevant change and on resume, one run at a time. */
export function startReminderSync(): EffectThunk {
  return (dispatch, getState, { clock }) => {
    const mutex = new Mutex();
    let isRunQueued = false;

    function queueRun(): void {
      // A queued run reads the state when it starts, so it covers this change too.
      if (isRunQueued) return;
      isRunQueued = true;
      void mutex.runExclusive(async () => {
        isRunQueued = false;
        if (selectLoadStatus(getState()) === 'ready') await dispatch(rescheduleReminders());
      });
    }

    const unsubscribeFromActions = dispatch(
      subscribeToActions((_action, previousState) => {
        if (selectReminderFingerprint(getState()) !== selectReminderFingerprint(previousState)) {
          queueRun();
        }
      }),
    );
    const unsubscribeFromResume = clock.subscribeToResume(queueRun);
    return () => {
      unsubscribeFromActions();
      unsubscribeFromResume();
    };
  };
}
