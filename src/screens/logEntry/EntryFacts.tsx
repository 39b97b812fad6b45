import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatDate } from '@/rules/dateFormats';
import { TIER_NAMES } from '@/rules/labels';
import type { Completion } from '@/types/completion';

interface Props {
  completion: Completion;
}

export function EntryFacts({ completion }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text tone="secondary" className="max-w-full grow">
        {formatDate(completion.date, 'full')} · {completion.durationMin} min
      </Text>
      <Tag text={TIER_NAMES[completion.tier]} />
      <Tag text={`Cycle ${completion.cycleNumber}`} />
    </View>
  );
}
