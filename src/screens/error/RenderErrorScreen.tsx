import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import { HomeButton } from './HomeButton';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen
      footer={
        <>
          <HomeButton onLeave={retry} />
          <Button label="Try again" variant="quiet" onPress={retry} />
        </>
      }
    >
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on this device."
        headingLevel={1}
      >
        <Card className="-mx-4 gap-1">
          <Text variant="label" tone="quiet">
            Technical detail
          </Text>
          <Text variant="caption" tone="secondary" selectable>
            {error.message}
          </Text>
        </Card>
      </EmptyState>
    </Screen>
  );
}
