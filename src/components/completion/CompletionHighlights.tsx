import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { getExerciseName } from '@/rules/log/entryText';
import { formatWeight } from '@/rules/weights/units';
import {
  selectCompletionBadges,
  selectCompletionBests,
  selectMilestone,
} from '@/store/selectors/achievements';
import { selectPlan } from '@/store/selectors/stored';
import type { Completion } from '@/types/completion';

import { UnlockRow } from '../achievements/UnlockRow';
import { BlockRing } from '../BlockRing';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  completion: Completion;
}

/** What a completion changed: the block's progress, new badges and new bests. */
export function CompletionHighlights({ completion }: Props): ReactNode {
  const { units } = useAppSelector(selectPlan);
  const milestone = useAppSelector((state) => selectMilestone(state, completion));
  const badges = useAppSelector((state) => selectCompletionBadges(state, completion));
  const personalBests = useAppSelector((state) => selectCompletionBests(state, completion));
  const { accent, tint } = useBlockColours(milestone.blockProgress.block);

  return (
    <Card variant="rows" className="gap-2.5 py-3">
      <View className="flex-row items-center gap-3">
        <BlockRing
          progress={milestone.blockProgress}
          initialPercent={milestone.previousPercent}
          size="small"
          colour={accent}
          trackColour={tint}
        />
        <View className="flex-1">
          <Text variant="lead">{milestone.headline}</Text>
          <Text variant="caption" colour={accent}>
            {milestone.detail}
          </Text>
        </View>
      </View>
      {badges.map((badge) => (
        <UnlockRow key={badge.id} badge={badge} />
      ))}
      {personalBests.map(({ id, exerciseId, weightKg }) => (
        <View key={id} className="flex-row items-center gap-3">
          <View className="w-[58px] items-center">
            <Icon name="trending-up" colour={accent} />
          </View>
          <Text className="flex-1">
            <Text variant="bodyStrong">New best: </Text>
            {getExerciseName(exerciseId).toLowerCase()}, {formatWeight(weightKg, units)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
