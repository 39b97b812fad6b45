import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TIER_NAMES } from '@/rules/labels';
import { type Tier, tierSchema } from '@/types/plan';

import { FormField } from '../FormField';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TIER_DETAILS: Record<Tier, { duration: string; audience: string }> = {
  full: { duration: '55–60 min', audience: 'For a full-distance race.' },
  half: {
    duration: '30 min',
    audience: 'For shorter training, or building up to the whole distance.',
  },
};

interface Props {
  value: Tier;
  onChange: (tier: Tier) => void;
  hint?: string;
}

export function TierField({ value, onChange, hint }: Props): ReactNode {
  return (
    <FormField label="Tier" hint={hint}>
      <View role="radiogroup" aria-label="Tier" className="flex-row flex-wrap gap-2">
        {tierSchema.options.map((tier) => {
          const { duration, audience } = TIER_DETAILS[tier];
          const isSelected = tier === value;
          return (
            <Touchable
              key={tier}
              role="radio"
              label={`${TIER_NAMES[tier]}, ${duration}. ${audience}`}
              aria-checked={isSelected}
              onPress={() => onChange(tier)}
              className={clsx(
                'max-w-full grow basis-[7.5rem] gap-1 rounded-2xl border-2 bg-card p-3',
                isSelected ? 'border-ink' : 'border-border',
              )}
            >
              <View className="flex-row items-center justify-between">
                <Text variant="heading">{TIER_NAMES[tier]}</Text>
                <Icon
                  name={isSelected ? 'check-circle' : 'circle'}
                  tone={isSelected ? 'ink' : 'outline'}
                />
              </View>
              <Text variant="figureSmall">{duration}</Text>
              <Text variant="caption" tone="secondary">
                {audience}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}
