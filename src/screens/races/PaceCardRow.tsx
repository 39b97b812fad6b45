import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardText } from '@/components/share/CardText';
import { StationGlyph } from '@/components/StationGlyph';
import { formatDuration } from '@/rules/durationFormats';
import { formatTargetPace } from '@/rules/races/raceText';
import type { SplitTarget } from '@/rules/races/targets';
import { DARK_PALETTE } from '@/theme/palettes';
import type { RaceFormat } from '@/types/race';

export const ROW_PADDING = 24;
export const CLOCK_COLUMN_WIDTH = 204;

interface Props {
  split: SplitTarget;
  format: RaceFormat;
  scale: number;
}

export function PaceCardRow({ split, format, scale }: Props): ReactNode {
  const { name, station } = split.segment;
  return (
    <View
      className="flex-1 flex-row items-center"
      style={{
        backgroundColor: station ? DARK_PALETTE.panel : undefined,
        borderRadius: 20 * scale,
        paddingHorizontal: ROW_PADDING * scale,
      }}
    >
      <View style={{ width: 72 * scale }}>
        {station && (
          <StationGlyph stationId={station.id} size={52 * scale} colour={DARK_PALETTE.white} />
        )}
      </View>
      <CardText font={station ? 'strong' : 'regular'} size={42 * scale}>
        {name}
      </CardText>
      <View className="flex-1" style={{ paddingLeft: 20 * scale }}>
        <CardText font="regular" size={34 * scale} colour={DARK_PALETTE.quiet}>
          {formatTargetPace(split, format) ?? ''}
        </CardText>
      </View>
      <CardText font="mono" size={50 * scale}>
        {formatDuration(split.targetSec)}
      </CardText>
      <View className="items-end" style={{ width: CLOCK_COLUMN_WIDTH * scale }}>
        <CardText font="mono" size={38 * scale} colour={DARK_PALETTE.secondary}>
          {formatDuration(split.clockSec)}
        </CardText>
      </View>
    </View>
  );
}
