import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { findSessionTemplate } from '@/data/programme';
import { useAppSelector } from '@/hooks/store';
import { selectScheduledSession } from '@/store/selectors/sessions';

import { SessionDetail } from './SessionDetail';
import { NotFoundScreen } from '../error/NotFoundScreen';

export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = findSessionTemplate(id);
  const session = useAppSelector((state) => template && selectScheduledSession(state, template));
  return session ? <SessionDetail key={id} session={session} /> : <NotFoundScreen />;
}
