import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StatusMark } from '@/components/progress/StatusMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBlockColours } from '@/hooks/useColours';
import { formatQuantity } from '@/rules/labels';
import { getSupportWorkTitle, type SupportWorkPart } from '@/rules/session/sessionText';
import { getChosenMovement } from '@/rules/session/workGroups';
import type { SessionDraft } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { SupportExerciseRow } from './SupportExerciseRow';

interface Props extends Pick<SessionDraft, 'checkedSets' | 'substitutions'> {
  part: SupportWorkPart;
}

/** The warm-up or cool-down. It starts collapsed, which keeps the first weight field in view. */
export const SupportWorkCard = memo(function SupportWorkCard({
  part,
  checkedSets,
  substitutions,
}: Props): ReactNode {
  const { template, block, isEditable, editDraft } = useSessionContext();
  const { accent } = useBlockColours(block);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = getSupportWorkTitle(template, part);
  const isChecked = checkedSets[part] ?? false;

  return (
    <Card variant="rows">
      <View className="flex-row items-center py-1">
        {isEditable && (
          <Touchable
            role="checkbox"
            label={title}
            aria-checked={isChecked}
            onPress={() => editDraft({ checkedSets: { [part]: !isChecked } })}
            className="-ml-2 items-center justify-center"
          >
            <StatusMark status={isChecked ? 'done' : 'open'} colour={accent} />
          </Touchable>
        )}
        <Touchable
          label={title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="flex-1 flex-row items-center gap-2"
        >
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="bodyStrong" className="shrink">
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatQuantity(template[part].length, 'move')}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      </View>
      {isExpanded &&
        template[part].map((exercise, index) => (
          <SupportExerciseRow
            key={index}
            exercise={exercise}
            movement={getChosenMovement(exercise, substitutions)}
          />
        ))}
    </Card>
  );
});
