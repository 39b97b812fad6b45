import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { SheetProps } from './SheetProps';
import { useSheetTopInset } from './useSheetTopInset';

/** The fallback for `SlidingSheet`. It needs no deferred code. */
export function StaticSheet({ footer, children }: SheetProps): ReactNode {
  return (
    <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: useSheetTopInset() }}>
      <View className="shrink rounded-t-3xl bg-page pt-4">
        <ScrollView tabIndex={0}>{children}</ScrollView>
        {footer}
      </View>
    </View>
  );
}
