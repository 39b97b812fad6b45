import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BLOCKS } from '@/data/blocks';
import { WEEK_NUMBERS } from '@/rules/schedule';
import type { Units } from '@/types/plan';

import { Text } from '../Text';
import { BlockBand } from './BlockBand';

const LABEL_SIZE = 11;
const WEEK_LABEL_SIZE = 10;

interface Props {
  ticks: readonly number[];
  units: Units;
  /** Drawn over the block bands. */
  children: ReactNode;
}

/** Made of plain views, so that it is on screen before Skia has loaded. */
export function ChartAxes({ ticks, units, children }: Props): ReactNode {
  return (
    <View>
      <Text variant="tag" tone="quiet" fixedSize={LABEL_SIZE} className="mb-2 w-7 text-right">
        {units}
      </Text>
      <View className="h-44 flex-row gap-1.5">
        {/* Half a line of overhang centres the first and last labels on the plot's edges. */}
        <View className="-my-[7px] w-7 flex-col-reverse items-end justify-between">
          {ticks.map((tick) => (
            <Text key={tick} variant="figure" tone="quiet" fixedSize={LABEL_SIZE}>
              {tick}
            </Text>
          ))}
        </View>
        <View className="flex-1 flex-row">
          {BLOCKS.map((block) => (
            <BlockBand key={block.id} block={block} />
          ))}
          {/* Ignores touches, so that a drag on the plot scrolls the page. */}
          <View className="pointer-events-none absolute inset-0">{children}</View>
        </View>
      </View>
      <View className="mt-2 flex-row">
        <Text variant="tag" tone="quiet" fixedSize={LABEL_SIZE} className="w-[34px]">
          Week
        </Text>
        {WEEK_NUMBERS.map((week) => (
          <Text
            key={week}
            variant="figure"
            tone="quiet"
            fixedSize={WEEK_LABEL_SIZE}
            className="flex-1 text-center"
          >
            {week}
          </Text>
        ))}
      </View>
    </View>
  );
}
