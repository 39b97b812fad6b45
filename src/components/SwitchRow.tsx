import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { usePalette } from '@/hooks/useColours';
import { useEasedValue } from '@/hooks/useEasedValue';

import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that it is an easy target and is announced once. */
export function SwitchRow({ label, description, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  const thumbOffset = useEasedValue(value ? THUMB_TRAVEL : 0);

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      <View className={clsx('w-[52px] rounded-full p-[3px]', value ? 'bg-ink' : 'bg-outline')}>
        <Animated.View
          style={{
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: THUMB_SIZE / 2,
            backgroundColor: palette.card,
            transform: [{ translateX: thumbOffset }],
          }}
        />
      </View>
    </Touchable>
  );
}
