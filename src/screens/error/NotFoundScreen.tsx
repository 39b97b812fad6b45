import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen footer={<Button label="Go to Today" onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        icon="compass"
        title="Off the course"
        message="This page doesn’t exist, or what it showed has been deleted."
        headingLevel={1}
      />
    </Screen>
  );
}
