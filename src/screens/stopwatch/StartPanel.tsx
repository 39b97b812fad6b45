import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { GoalPanel } from '@/components/races/GoalPanel';
import { Text } from '@/components/Text';
import type { RaceTargets } from '@/rules/races/targets';

const TIPS = [
  {
    icon: 'watch',
    text: 'Tap as you start and finish each run and station. The time between counts as transitions.',
  },
  { icon: 'rotate-ccw', text: 'Tapped too soon? Undo it, and the clock carries on.' },
  { icon: 'lock', text: 'The clock keeps running if you lock your phone or close the app.' },
] as const;

interface Props {
  targets: RaceTargets;
}

export function StartPanel({ targets }: Props): ReactNode {
  return (
    <>
      <GoalPanel targets={targets} />
      <Card className="gap-4">
        {TIPS.map(({ icon, text }) => (
          <View key={icon} className="flex-row gap-3">
            <Icon name={icon} />
            <Text tone="secondary" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
