import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/useColours';
import {
  getWeightInputText,
  resolveWeightInput,
  stepWeightInput,
} from '@/rules/weights/weightInput';
import type { Units } from '@/types/plan';
import type { Movement } from '@/types/programme';
import type { WeightInput } from '@/types/sessionDraft';

import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';
import { getInputAlignment } from './keyboard/getInputAlignment';
import { Text } from './Text';

interface Props {
  movement: Pick<Movement, 'name' | 'loadStep'>;
  units: Units;
  value: WeightInput;
  onChange: (value: WeightInput) => void;
  /** A control beside the field. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function WeightField({ movement, units, value, onChange, children, ref }: Props): ReactNode {
  const palette = usePalette();
  const result = resolveWeightInput(value);
  const size = movement.loadStep?.[units] ?? 1;

  function stepWeight(direction: 1 | -1): void {
    onChange(stepWeightInput(value, { direction, size, units }));
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <View
          className={clsx(
            'max-w-full grow basis-[12.5rem] flex-row items-center rounded-xl border bg-field',
            result.ok ? 'border-field' : 'border-danger',
          )}
        >
          <IconButton
            label={`Decrease ${movement.name}`}
            icon="minus"
            variant="plain"
            onPress={() => stepWeight(-1)}
          />
          <TextInput
            ref={ref}
            aria-label={`${movement.name} weight`}
            aria-invalid={!result.ok}
            accessibilityHint={`In ${units}`}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            placeholder="–"
            placeholderTextColor={palette.quiet}
            value={getWeightInputText(value, units)}
            onChangeText={(text) => onChange({ kind: 'typed', text, units })}
            className="min-h-11 w-[4.5rem] min-w-11 shrink grow rounded-lg p-0 font-mono text-input-large text-ink"
            style={getInputAlignment('right')}
          />
          <Text variant="caption" tone="secondary" className="grow pl-1.5">
            {units}
          </Text>
          <IconButton
            label={`Increase ${movement.name}`}
            icon="plus"
            variant="plain"
            onPress={() => stepWeight(1)}
          />
        </View>
        {children}
      </View>
      <InlineMessage message={result.ok ? null : result.message} />
    </View>
  );
}
