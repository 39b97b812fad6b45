import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBlockForWeek } from '@/data/blocks';
import { openSession } from '@/hooks/openSession';
import { useBlockColours } from '@/hooks/useColours';
import { getScheduledTemplate, type ScheduledSession } from '@/rules/schedule';

interface Props {
  session: ScheduledSession;
  icon: IconName;
  title: string;
}

export function SessionShortcut({ session, icon, title }: Props): ReactNode {
  const template = getScheduledTemplate(session);
  const { accent } = useBlockColours(getBlockForWeek(session.week));
  const detail = `Week ${session.week} · ${template.title}`;

  return (
    <Touchable
      label={`${title}. ${detail}`}
      onPress={() => openSession(template.id)}
      className={clsx(CARD_CLASSES, 'flex-row items-center gap-3 py-2.5')}
    >
      <Icon name={icon} size={18} colour={accent} />
      <View className="flex-1">
        <Text variant="captionStrong">{title}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} tone="quiet" />
    </Touchable>
  );
}
