import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Division } from '@/types/plan';

import { SegmentedControl } from '../SegmentedControl';

const LEVEL_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'pro', label: 'Pro' },
] as const;

const CATEGORY_OPTIONS = [
  { value: 'w', label: 'Women' },
  { value: 'm', label: 'Men' },
] as const;

interface Props {
  value: Division;
  onChange: (division: Division) => void;
}

export function DivisionPicker({ value, onChange }: Props): ReactNode {
  const level = value.startsWith('pro') ? 'pro' : 'open';
  const category = value.endsWith('m') ? 'm' : 'w';
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="max-w-full grow basis-[8.5rem]">
        <SegmentedControl
          label="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={(nextLevel) => onChange(`${nextLevel}_${category}`)}
        />
      </View>
      <View className="max-w-full grow basis-[8.5rem]">
        <SegmentedControl
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(nextCategory) => onChange(`${level}_${nextCategory}`)}
        />
      </View>
    </View>
  );
}
