import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { getBlockForWeek } from '@/data/blocks';
import { openSession } from '@/hooks/openSession';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { describeDueDate } from '@/rules/agenda';
import { getScheduledTemplate, type ScheduledSession } from '@/rules/schedule';
import { getEffortLevel } from '@/rules/session/sessionText';
import { selectCycleProgress, selectToday } from '@/store/selectors/progress';
import { selectSessionsUnderWay } from '@/store/selectors/sessions';

import { StationStrip } from './StationStrip';

interface Props {
  session: ScheduledSession;
}

export function NextSessionCard({ session }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const progress = useAppSelector(selectCycleProgress);
  const isUnderWay = useAppSelector((state) => selectSessionsUnderWay(state).includes(session));
  const { accent } = useBlockColours(getBlockForWeek(session.week));
  const template = getScheduledTemplate(session);
  const { id, title, dayIndex, durationMin, rpe } = template;
  const isPreview = session.status === 'locked';
  const startLabel = isUnderWay ? 'Start where you left off' : 'Start';

  return (
    <Section title="Up next" detail={describeDueDate(session, progress, today)} colour={accent}>
      <Card className="gap-3">
        <View className="items-start gap-0.5">
          {isUnderWay && <Tag text="Under way" colour={accent} />}
          <Text variant="heading" headingLevel={3}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            Session {dayIndex} · {durationMin} min · {getEffortLevel(rpe).name}, RPE {rpe}
          </Text>
        </View>
        <StationStrip template={template} />
        <Button
          label={isPreview ? 'Preview' : startLabel}
          variant={isPreview ? 'secondary' : 'primary'}
          onPress={() => openSession(id)}
        />
      </Card>
    </Section>
  );
}
