import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getWeekStartDate } from '@/rules/calendar';
import { formatDate } from '@/rules/dateFormats';

import { useSessionContext } from '../SessionContext';

export function PreviewNotice(): ReactNode {
  const { plan, template } = useSessionContext();
  const openingDate = getWeekStartDate(plan.startDate, template.week);
  return (
    <View className="min-h-10 flex-row items-center justify-center gap-2">
      <Icon name="lock" size={16} tone="secondary" />
      <Text tone="secondary" className="shrink">
        Preview. Opens on {formatDate(openingDate, 'long')}.
      </Text>
    </View>
  );
}
