import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import { HomeButton } from './HomeButton';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen footer={<HomeButton />}>
      <EmptyState
        icon="compass"
        title="Off the course"
        message="This page doesn’t exist, or what it showed has been deleted."
        headingLevel={1}
      />
    </Screen>
  );
}
