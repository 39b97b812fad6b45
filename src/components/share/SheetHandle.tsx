import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Replaces the library's handle, which announces itself as a slider that has no value. */
export function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
