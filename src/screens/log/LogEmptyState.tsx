import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

type Props = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;

export function LogEmptyState(props: Props): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState {...props}>
        <Button label="See your next session" onPress={() => router.navigate('/')} />
      </EmptyState>
    </ScrollView>
  );
}
