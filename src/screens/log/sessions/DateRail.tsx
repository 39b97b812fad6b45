import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { BlockColours } from '@/hooks/useColours';
import { formatDate } from '@/rules/dateFormats';
import type { LocalDate } from '@/types/primitives';

interface Props {
  date: LocalDate;
  colours: BlockColours;
}

export function DateRail({ date, colours: { accent, tint } }: Props): ReactNode {
  return (
    <View className="min-w-16 grow items-center px-2 py-3.5" style={{ backgroundColor: tint }}>
      <Text variant="label" colour={accent}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="display" colour={accent}>
        {formatDate(date, 'day')}
      </Text>
      <Text variant="caption" colour={accent}>
        {formatDate(date, 'shortMonth')}
      </Text>
    </View>
  );
}
