import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { findCatchUpSession } from '@/rules/agenda';
import { formatQuantity } from '@/rules/labels';
import { selectMissedSessions } from '@/store/selectors/sessions';

import { SessionShortcut } from './SessionShortcut';

export function CatchUpRow(): ReactNode {
  const missedSessions = useAppSelector(selectMissedSessions);
  const session = findCatchUpSession(missedSessions);
  if (!session) return null;

  const title = `Catch up on ${formatQuantity(missedSessions.length, 'earlier session')}`;
  return <SessionShortcut session={session} icon="rotate-ccw" title={title} />;
}
