import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useColours';

import { Text } from './Text';

interface Props {
  title: string;
  /** Short text at the right of the heading. */
  detail?: string;
  /** The colour of the tick before the title. */
  colour?: string;
  children?: ReactNode;
}

export function Section({ title, detail, colour, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <View className="h-3.5 w-0.5" style={{ backgroundColor: colour ?? palette.ink }} />
          <Text variant="label" tone="quiet" headingLevel={2} className="shrink">
            {title}
          </Text>
        </View>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary" className="shrink">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
