import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardText } from '@/components/share/CardText';
import { StationGlyph } from '@/components/StationGlyph';
import { formatDuration } from '@/rules/durationFormats';
import { formatTargetPace } from '@/rules/races/raceText';
import type { SplitTarget } from '@/rules/races/targets';
import { DARK_PALETTE } from '@/theme/palettes';
import type { RaceFormat } from '@/types/race';

interface Props {
  split: SplitTarget;
  format: RaceFormat;
  scale: number;
}

export function PaceCardRow({ split, format, scale }: Props): ReactNode {
  const { name, station } = split.segment;
  const glyphSize = 52 * scale;
  return (
    <View
      className="flex-1 flex-row items-center"
      style={{
        backgroundColor: station ? DARK_PALETTE.field : undefined,
        borderRadius: 20 * scale,
        paddingHorizontal: 24 * scale,
        gap: 20 * scale,
      }}
    >
      <View style={{ width: glyphSize }}>
        {station && (
          <StationGlyph stationId={station.id} size={glyphSize} colour={DARK_PALETTE.white} />
        )}
      </View>
      <CardText font={station ? 'strong' : 'regular'} size={42 * scale}>
        {name}
      </CardText>
      <View className="flex-1">
        <CardText font="regular" size={34 * scale} colour={DARK_PALETTE.quiet}>
          {formatTargetPace(split, format) ?? ''}
        </CardText>
      </View>
      <CardText font="mono" size={50 * scale}>
        {formatDuration(split.targetSec)}
      </CardText>
      <View className="items-end" style={{ width: 184 * scale }}>
        <CardText font="mono" size={38 * scale} colour={DARK_PALETTE.secondary}>
          {formatDuration(split.clockSec)}
        </CardText>
      </View>
    </View>
  );
}
