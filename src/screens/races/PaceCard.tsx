import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardText } from '@/components/share/CardText';
import { StationGlyph } from '@/components/StationGlyph';
import { formatDuration } from '@/rules/durationFormats';
import { DIVISION_NAMES, TIER_NAMES } from '@/rules/labels';
import { summariseTargets } from '@/rules/races/raceText';
import type { RaceTargets } from '@/rules/races/targets';
import { DARK_PALETTE } from '@/theme/palettes';

import { CLOCK_COLUMN_WIDTH, PaceCardRow, ROW_PADDING } from './PaceCardRow';

/** The shape of a phone's screen. */
export const PACE_CARD_SIZE = { width: 1080, height: 2340 };

/** Room for a lock screen's clock above the targets, and for its buttons below them. */
const LOCK_SCREEN_INSETS = { top: 540, bottom: 270 };

interface Props {
  targets: RaceTargets;
  scale: number;
}

export function PaceCard({ targets, scale }: Props): ReactNode {
  const { format, division, totalSec } = targets.goal;
  return (
    <View
      className="flex-1"
      style={{ backgroundColor: DARK_PALETTE.card, paddingHorizontal: 72 * scale }}
    >
      <View style={{ height: LOCK_SCREEN_INSETS.top * scale }} />
      <View className="items-center" style={{ marginBottom: 28 * scale }}>
        <CardText font="display" size={76 * scale}>
          {`${TIER_NAMES[format]} race in ${formatDuration(totalSec)}`}
        </CardText>
        <CardText font="regular" size={38 * scale} colour={DARK_PALETTE.secondary}>
          {`${DIVISION_NAMES[division]} · ${summariseTargets(targets)}`}
        </CardText>
      </View>
      <View className="flex-row justify-end" style={{ paddingHorizontal: ROW_PADDING * scale }}>
        {['TARGET', 'CLOCK'].map((heading) => (
          <View key={heading} className="items-end" style={{ width: CLOCK_COLUMN_WIDTH * scale }}>
            <CardText font="strong" size={28 * scale} tracking={0.12} colour={DARK_PALETTE.quiet}>
              {heading}
            </CardText>
          </View>
        ))}
      </View>
      {targets.splits.map((split) => (
        <PaceCardRow key={split.segment.id} split={split} format={format} scale={scale} />
      ))}
      <View
        className="flex-row items-center justify-center"
        style={{ height: LOCK_SCREEN_INSETS.bottom * scale, gap: 18 * scale }}
      >
        <StationGlyph stationId="sled_push" size={60 * scale} colour={DARK_PALETTE.white} />
        <CardText font="display" size={52 * scale}>
          Sledline
        </CardText>
      </View>
    </View>
  );
}
