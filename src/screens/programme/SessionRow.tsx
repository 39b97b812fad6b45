import { memo, type ReactNode } from 'react';

import { STATUS_LABELS, StatusMark } from '@/components/progress/StatusMark';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openSession } from '@/hooks/openSession';
import { formatDate } from '@/rules/dateFormats';
import { TIER_NAMES } from '@/rules/labels';
import { getScheduledTemplate, type ScheduledSession } from '@/rules/schedule';
import type { Tier } from '@/types/plan';

/** The session is spread into primitive props, so that a completion re-renders only its own row. */
interface Props extends ScheduledSession {
  planTier: Tier;
  colour: string;
}

export const SessionRow = memo(function SessionRow({
  planTier,
  colour,
  ...session
}: Props): ReactNode {
  const { id, title, durationMin } = getScheduledTemplate(session);
  const { week, dayIndex, date, status, tier } = session;
  const weekday = formatDate(date, 'shortWeekday');
  const isOtherTier = tier !== planTier;
  const statusLabel =
    STATUS_LABELS[status] + (isOtherTier ? ` on the ${TIER_NAMES[tier]} tier` : '');

  return (
    <Touchable
      label={`${title}, week ${week}, session ${dayIndex}, ${weekday}, ${durationMin} min, ${statusLabel}`}
      onPress={() => openSession(id)}
      className="flex-row flex-wrap items-center gap-x-2 border-t border-field py-2.5"
    >
      <StatusMark status={status} colour={colour} />
      <Text variant="caption" tone="secondary" className="min-w-7">
        {weekday}
      </Text>
      <Text
        variant={status === 'next' ? 'bodyStrong' : 'body'}
        className="max-w-full grow basis-[6rem]"
      >
        {title}
      </Text>
      {isOtherTier ? (
        <Tag text={TIER_NAMES[tier]} />
      ) : (
        <Text variant="caption" tone={status === 'missed' ? 'warning' : 'secondary'}>
          {status === 'missed' ? 'Missed' : `${durationMin} min`}
        </Text>
      )}
    </Touchable>
  );
});
