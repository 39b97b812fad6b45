import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { UnlockToast } from '@/components/achievements/UnlockToast';
import { openSession } from '@/hooks/openSession';
import { useAppDispatch } from '@/hooks/store';
import { subscribeToReminderTaps } from '@/store/thunks/reminders';

import { useStackOptions } from './useStackOptions';

function openRemindedSession(sessionTemplateId: string): void {
  if (router.canDismiss()) router.dismissAll();
  openSession(sessionTemplateId);
}

/** Holds every screen that needs a plan. */
export function PlanLayout(): ReactNode {
  const dispatch = useAppDispatch();
  const stackOptions = useStackOptions();

  // Subscribing here makes a tap that launched the app wait until its route exists.
  useEffect(() => dispatch(subscribeToReminderTaps(openRemindedSession)), [dispatch]);

  return (
    <>
      <Stack screenOptions={stackOptions} />
      <UnlockToast />
    </>
  );
}
