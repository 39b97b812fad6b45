import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useBlockColours } from '@/hooks/useColours';
import { formatQuantity } from '@/rules/labels';
import type { WorkGroup } from '@/rules/session/workGroups';

import { useSessionContext } from '../SessionContext';
import { Dose } from './Dose';

interface Props {
  group: WorkGroup;
}

export function CircuitHeader({ group: { name, setKeys, restSec } }: Props): ReactNode {
  const { accent } = useBlockColours(useSessionContext().block);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="max-w-full grow basis-[7rem]">
        <Text variant="label" colour={accent}>
          Circuit · in order
        </Text>
        <Text variant="heading" headingLevel={3}>
          {name}
        </Text>
      </View>
      <Dose amount={formatQuantity(setKeys.length, 'round')} restSec={restSec} />
    </View>
  );
}
