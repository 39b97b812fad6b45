import type { ReminderTapListener } from '@/device/reminders/ReminderScheduler';
import { listReminders } from '@/rules/reminders';

import { selectCycleProgress } from '../selectors/progress';
import { selectCollections } from '../selectors/stored';
import { reminderPermissionRead } from '../slices/device';
import type { AppThunk } from '../types';
import { dismissWarning, showWarning } from './warnings';

const RESCHEDULE_WARNING = 'Couldn’t update your reminders. Reopen Sledline to try again.';

export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminders }) => {
    // A prompt that fails has the same remedy as a refusal: the system settings.
    const permission = await reminders.requestPermission().catch(() => 'denied' as const);
    dispatch(reminderPermissionRead(permission));
  };
}

export function openNotificationSettings(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { reminders }) =>
    reminders.openSettings().catch(() => dispatch(showWarning('Couldn’t open system settings.')));
}

/** Returns the unsubscribe function. */
export function subscribeToReminderTaps(listener: ReminderTapListener): AppThunk<() => void> {
  return (_dispatch, _getState, { reminders }) => reminders.subscribeToTaps(listener);
}

/** Replaces every scheduled reminder. Calls must not overlap. */
export function rescheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminders, clock }) => {
    dispatch(dismissWarning(RESCHEDULE_WARNING));
    try {
      const permission = await reminders.getPermission();
      dispatch(reminderPermissionRead(permission));
      await reminders.cancelAll();

      const { plan } = selectCollections(getState());
      if (plan === null || permission !== 'granted') return;
      const upcoming = listReminders(plan, selectCycleProgress(getState()), clock.getNow());
      if (upcoming.length > 0) await reminders.schedule(upcoming);
    } catch {
      dispatch(showWarning(RESCHEDULE_WARNING));
    }
  };
}
