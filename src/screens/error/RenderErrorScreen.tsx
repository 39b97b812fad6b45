import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  async function returnToToday(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <Screen footer={<Button label="Go to Today" onPress={returnToToday} />}>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on this device."
        headingLevel={1}
      >
        <Text variant="caption" tone="quiet" selectable className="text-center">
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}
