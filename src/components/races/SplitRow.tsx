import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** Everything that the row shows, as one phrase for a screen reader. */
  label: string;
  children: ReactNode;
}

export function SplitRow({ label, children }: Props): ReactNode {
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 border-t border-field py-2"
    >
      {children}
    </View>
  );
}
