import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/store';
import { selectSessionsUnderWay } from '@/store/selectors/sessions';

import { SessionShortcut } from './SessionShortcut';

/** Omits the next session, whose own card says that it is under way. */
export function UnderWayRows(): ReactNode {
  const sessions = useAppSelector(selectSessionsUnderWay, shallowEqual);
  return sessions
    .filter(({ status }) => status !== 'next')
    .map((session) => (
      <SessionShortcut key={session.date} session={session} icon="play-circle" title="Under way" />
    ));
}
