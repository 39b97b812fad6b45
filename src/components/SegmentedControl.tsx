import { type ReactNode, useState } from 'react';
import { Animated, View } from 'react-native';

import { usePalette } from '@/hooks/useColours';
import { useEasedValue } from '@/hooks/useEasedValue';

import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views, and `radio` chooses a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactNode {
  const palette = usePalette();
  const [trackWidth, setTrackWidth] = useState(0);
  const thumbIndex = useEasedValue(options.findIndex((option) => option.value === value));
  const segmentWidth = trackWidth / options.length;
  const stateAttribute = role === 'tab' ? 'aria-selected' : 'aria-checked';

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-xl bg-field"
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View
        style={{
          position: 'absolute',
          top: THUMB_INSET,
          bottom: THUMB_INSET,
          left: THUMB_INSET,
          width: Math.max(segmentWidth - 2 * THUMB_INSET, 0),
          borderRadius: 9,
          backgroundColor: palette.thumb,
          transform: [{ translateX: Animated.multiply(thumbIndex, segmentWidth) }],
        }}
      />
      {options.map((option) => (
        <Touchable
          key={option.value}
          role={role}
          label={option.label}
          {...{ [stateAttribute]: option.value === value }}
          onPress={() => onChange(option.value)}
          className="flex-1 items-center justify-center p-1"
        >
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            tone={option.value === value ? 'ink' : 'secondary'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
