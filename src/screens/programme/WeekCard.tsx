import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { getBlockForWeek } from '@/data/blocks';
import { getProgrammeWeek } from '@/data/programme';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { getWeekEndDate, getWeekStartDate } from '@/rules/calendar';
import { formatDateRange } from '@/rules/dateFormats';
import { selectCyclePosition, selectSchedule } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';

import { SessionRow } from './SessionRow';

interface Props {
  week: number;
}

export function WeekCard({ week }: Props): ReactNode {
  const { startDate, tier } = useAppSelector(selectPlan);
  const position = useAppSelector(selectCyclePosition);
  const sessions = useAppSelector(selectSchedule).filter((session) => session.week === week);
  const { accent } = useBlockColours(getBlockForWeek(week));
  const isCurrent = position.status === 'active' && position.week === week;

  return (
    <Card
      role="group"
      aria-label={`Week ${week}`}
      variant="rows"
      style={isCurrent ? { borderColor: accent, borderWidth: 2 } : undefined}
    >
      <View className="gap-0.5 py-3">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong" headingLevel={3}>
            Week {week}
          </Text>
          {isCurrent && <Tag text="This week" colour={accent} />}
          <Text variant="caption" tone="secondary" className="ml-auto">
            {formatDateRange(getWeekStartDate(startDate, week), getWeekEndDate(startDate, week))}
          </Text>
        </View>
        <Text variant="caption" tone="quiet">
          {getProgrammeWeek(tier, week).focus}
        </Text>
      </View>
      {sessions.map((session) => (
        <SessionRow key={session.dayIndex} {...session} planTier={tier} colour={accent} />
      ))}
    </Card>
  );
}
