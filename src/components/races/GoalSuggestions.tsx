import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { formatDuration } from '@/rules/durationFormats';
import { listGoalSuggestions } from '@/rules/races/goalSuggestions';
import { selectGoalTimes } from '@/store/selectors/races';
import { goalTimeSet } from '@/store/slices/goalTimes';
import { commitAction } from '@/store/thunks/commitAction';
import type { RaceResult } from '@/types/race';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  race: RaceResult;
  onGoalSet?: () => void;
}

export function GoalSuggestions({ race: { format, totalSec }, onGoalSet }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const goalTimes = useAppSelector(selectGoalTimes);

  async function setGoal(goalSec: number): Promise<void> {
    const isSaved = await dispatch(commitAction(goalTimeSet({ format, goalSec })));
    if (isSaved) onGoalSet?.();
  }

  return (
    <View role="radiogroup" aria-label="Goal from this race" className="flex-row flex-wrap gap-2">
      {listGoalSuggestions(totalSec).map(({ name, goalSec }) => {
        const isChecked = goalSec === goalTimes[format];
        return (
          <Touchable
            key={name}
            role="radio"
            label={`${name}, ${formatDuration(goalSec)}`}
            aria-checked={isChecked}
            onPress={() => setGoal(goalSec)}
            className={clsx(
              'min-w-[30%] grow items-center rounded-xl px-1.5 py-2.5',
              isChecked ? 'bg-ink' : 'bg-field',
            )}
          >
            <Text variant="caption" tone={isChecked ? 'inverse' : 'secondary'}>
              {name}
            </Text>
            <Text variant="figure" tone={isChecked ? 'inverse' : 'ink'}>
              {formatDuration(goalSec)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
