import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBlockForWeek } from '@/data/blocks';
import { formatDate } from '@/rules/dateFormats';
import { describeCompletion, getCompletionTitle } from '@/rules/log/entryText';
import type { CycleProgress } from '@/rules/progress';
import { LIGHT_PALETTE } from '@/theme/palettes';
import type { Completion } from '@/types/completion';
import { SESSIONS_PER_CYCLE } from '@/types/plan';

import { CardText } from '../share/CardText';
import { StationGlyph } from '../StationGlyph';
import { ProgressGrid } from './ProgressGrid';

export const COMPLETION_CARD_SIZE = { width: 1080, height: 1350 };

interface Props {
  completion: Completion;
  progress: CycleProgress;
  scale: number;
}

/** The shared picture. The note is private, and is never drawn. */
export function CompletionCard({ completion, progress, scale }: Props): ReactNode {
  const { colour } = getBlockForWeek(completion.week);
  return (
    <View
      className="flex-1 justify-between"
      style={{ backgroundColor: colour, padding: 79 * scale }}
    >
      <View style={{ gap: 32 * scale }}>
        <CardText font="strong" size={34 * scale} tracking={0.12}>
          {`Session complete · ${formatDate(completion.date, 'medium')}`.toUpperCase()}
        </CardText>
        <CardText font="display" size={128 * scale} leading={1.14}>
          {getCompletionTitle(completion)}
        </CardText>
        <CardText font="regular" size={52 * scale}>
          {describeCompletion(completion)}
        </CardText>
      </View>
      <View style={{ gap: 64 * scale }}>
        <ProgressGrid progress={progress} scale={scale} />
        <View className="flex-row items-center justify-between">
          <View className="flex-row items-center" style={{ gap: 22 * scale }}>
            <StationGlyph stationId="sled_push" size={78 * scale} colour={LIGHT_PALETTE.white} />
            <CardText font="display" size={64 * scale}>
              Sledline
            </CardText>
          </View>
          <CardText font="mono" size={48 * scale}>
            {`${progress.size}/${SESSIONS_PER_CYCLE}`}
          </CardText>
        </View>
      </View>
    </View>
  );
}
