import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MovementGlyph } from '@/components/MovementGlyph';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getExerciseName } from '@/rules/log/entryText';
import { formatWeight } from '@/rules/weights/units';
import { describeGain, formatGain, type LiftHistory } from '@/rules/weights/weightHistory';
import type { Units } from '@/types/plan';

interface Props {
  lift: LiftHistory;
  units: Units;
  isFirst: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function LiftRow({ lift, units, isFirst, isSelected, onPress }: Props): ReactNode {
  const name = getExerciseName(lift.exerciseId);
  const weight = formatWeight(lift.latest.weightKg, units);
  return (
    <Touchable
      role="radio"
      label={`${name}, ${weight}. ${describeGain(lift, units)}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('flex-row items-center gap-2.5 py-3.5', !isFirst && 'border-t border-border')}
    >
      <MovementGlyph movementId={lift.exerciseId} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="bodyStrong" className="max-w-full grow basis-[4.5rem]">
          {name}
        </Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" tone="secondary">
            {formatGain(lift, units)}
          </Text>
          <Text variant="figure" className="min-w-[72px] text-right">
            {weight}
          </Text>
        </View>
      </View>
      <Icon
        name={isSelected ? 'check' : 'chevron-right'}
        size={18}
        tone={isSelected ? 'ink' : 'quiet'}
      />
    </Touchable>
  );
}
