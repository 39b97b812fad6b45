import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ReadFailure, ReadFailureReason } from '@/storage/errors';

import { ITEM_DESCRIPTIONS } from './recoveryText';

const REASON_LABELS: Record<ReadFailureReason, string> = {
  readFailed: 'Didn’t open',
  corrupt: 'Damaged',
  newerVersion: 'From a newer version',
  missing: 'Missing',
};

interface Props {
  failures: readonly ReadFailure[];
}

export function FailureList({ failures }: Props): ReactNode {
  return (
    <Card variant="rows" className="-mx-4">
      {failures.map(({ name, reason }, index) => (
        <View
          key={name}
          className={clsx(
            'flex-row items-center gap-3 py-3',
            index > 0 && 'border-t border-border',
          )}
        >
          <View className="h-10 w-10 items-center justify-center rounded-xl bg-field">
            <Icon name={ITEM_DESCRIPTIONS[name].icon} size={18} tone="secondary" />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong">{ITEM_DESCRIPTIONS[name].label}</Text>
            <Text variant="caption" tone="secondary">
              {REASON_LABELS[reason]}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
