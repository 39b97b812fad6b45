import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { noticeDismissed } from '@/store/slices/notice';

import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';

interface Props {
  style?: ViewStyle;
}

export function NoticeBanner({ style }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);
  if (notice === null) return null;

  const isFailure = notice.kind === 'saveFailure';
  return (
    <View
      className={clsx(
        'flex-row items-center justify-between rounded-xl border bg-card py-1 pl-3',
        isFailure ? 'border-danger' : 'border-warning',
      )}
      style={style}
    >
      <InlineMessage message={notice.message} tone={isFailure ? 'danger' : 'warning'} />
      <IconButton
        label="Dismiss message"
        icon="x"
        variant="plain"
        onPress={() => dispatch(noticeDismissed())}
      />
    </View>
  );
}
