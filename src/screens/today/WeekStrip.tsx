import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { STATUS_LABELS, StatusMark } from '@/components/progress/StatusMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBlockForWeek } from '@/data/blocks';
import { openSession } from '@/hooks/openSession';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { formatDate } from '@/rules/dateFormats';
import { getScheduledTemplate } from '@/rules/schedule';
import { selectCyclePosition, selectSchedule } from '@/store/selectors/progress';

export function WeekStrip(): ReactNode {
  const { week } = useAppSelector(selectCyclePosition);
  const sessions = useAppSelector(selectSchedule).filter((session) => session.week === week);
  const { accent } = useBlockColours(getBlockForWeek(week));

  return (
    <Card
      role="group"
      aria-label="This week"
      variant="rows"
      className="flex-row flex-wrap justify-between gap-x-1 py-1"
    >
      {sessions.map((session) => (
        <Touchable
          key={session.date}
          label={`${formatDate(session.date, 'weekday')}, session ${session.dayIndex}, ${STATUS_LABELS[session.status]}`}
          onPress={() => openSession(getScheduledTemplate(session).id)}
          className="flex-row items-center gap-1.5"
        >
          <StatusMark status={session.status} colour={accent} />
          <Text variant={session.status === 'next' ? 'bodyStrong' : 'body'}>
            {formatDate(session.date, 'shortWeekday')}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
