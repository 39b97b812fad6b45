import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';
import { Text } from '../Text';

/** Aligns a figure in a `SplitRow` with its heading. */
export const FIGURE_COLUMN_CLASSES = 'min-w-[3.75rem] text-right';

interface Props {
  /** The accessible name of the list. */
  label: string;
  /** The headings of the figure columns. */
  headings: readonly string[];
  /** Shown at the left of the headings. */
  legend?: ReactNode;
  children: ReactNode;
}

export function SplitTable({ label, headings, legend, children }: Props): ReactNode {
  return (
    <Card variant="rows" className="pb-1">
      <View aria-hidden className="flex-row flex-wrap justify-end gap-x-2 pb-2 pt-3.5">
        {legend}
        <View className="flex-row gap-x-2">
          {headings.map((heading) => (
            <Text key={heading} variant="label" tone="quiet" className={FIGURE_COLUMN_CLASSES}>
              {heading}
            </Text>
          ))}
        </View>
      </View>
      <View role="list" aria-label={label}>
        {children}
      </View>
    </Card>
  );
}
