import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SessionStatus } from '@/rules/schedule';

import { Icon } from '../Icon';

const CIRCLE_CLASSES = 'h-[26px] w-[26px] items-center justify-center rounded-full';

export const STATUS_LABELS: Record<SessionStatus, string> = {
  done: 'completed',
  next: 'up next',
  open: 'to do',
  missed: 'missed',
  locked: 'preview',
};

interface Props {
  status: SessionStatus;
  colour: string;
}

/** Each status has its own shape, so none depends on colour. */
export function StatusMark({ status, colour }: Props): ReactNode {
  switch (status) {
    case 'done':
      return (
        <View className={CIRCLE_CLASSES} style={{ backgroundColor: colour }}>
          <Icon name="check" size={15} tone="inverse" />
        </View>
      );
    case 'next':
      return (
        <View className={clsx(CIRCLE_CLASSES, 'border-2')} style={{ borderColor: colour }}>
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
        </View>
      );
    case 'open':
      return <View className={clsx(CIRCLE_CLASSES, 'border-[1.5px] border-outline')} />;
    case 'missed':
      return (
        <View className={clsx(CIRCLE_CLASSES, 'border-[1.5px] border-dashed border-outline')}>
          <Icon name="minus" size={13} tone="quiet" />
        </View>
      );
    case 'locked':
      return (
        <View className={clsx(CIRCLE_CLASSES, 'bg-page')}>
          <Icon name="lock" size={12} tone="outline" />
        </View>
      );
  }
}
