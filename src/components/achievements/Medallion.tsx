import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useColours';
import type { Badge } from '@/rules/achievements/badges';

import { BADGE_ARTWORK } from './badgeArtwork';

interface Props {
  badge: Badge;
  isUnlocked: boolean;
  size: number;
}

/** Decorative: the text beside it names the badge and its state. */
export function Medallion({ badge, isUnlocked, size }: Props): ReactNode {
  const palette = usePalette();
  const { outline, glyph } = BADGE_ARTWORK[badge.id];
  const unlockedColours = badge.block
    ? { fill: badge.block.colour, stroke: palette.white }
    : { fill: palette.ink, stroke: palette.inverse };
  const { fill, stroke } = isUnlocked
    ? unlockedColours
    : { fill: palette.field, stroke: palette.outline };

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={outline} fill={fill} stroke={fill} strokeWidth={4} strokeLinejoin="round" />
      <G fill="none" stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} transform="translate(3.2 3.2) scale(0.9)" strokeOpacity={0.45} />
        <Path d={glyph} transform="translate(17.6 17.6) scale(1.2)" strokeWidth={1.9} />
      </G>
    </Svg>
  );
}
