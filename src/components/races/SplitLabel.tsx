import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { findSegment, getTimeName } from '@/rules/races/segments';
import type { SplitId } from '@/types/race';

import { Icon } from '../Icon';
import { StationGlyph } from '../StationGlyph';
import { Tag } from '../Tag';
import { Text } from '../Text';

interface Props {
  id: SplitId;
  /** Quiet text after the name, such as a pace. */
  detail?: string | null;
  tag?: string | null;
}

/** The start of a row that wraps: it fills the row, and pushes figures below it in large text. */
export const SplitLabel = memo(function SplitLabel({ id, detail, tag }: Props): ReactNode {
  const station = findSegment(id)?.station;
  return (
    <View className="max-w-full grow basis-[7rem] flex-row items-center gap-2">
      <View className="w-[22px] items-center">
        {station && <StationGlyph stationId={station.id} />}
        {id === 'transitions' && <Icon name="repeat" size={17} tone="secondary" />}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text
          variant={station ? 'bodyStrong' : 'body'}
          tone={station ? 'ink' : 'secondary'}
          className="shrink"
        >
          {getTimeName(id)}
        </Text>
        {detail && (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        )}
        {tag && <Tag text={tag} />}
      </View>
    </View>
  );
});
