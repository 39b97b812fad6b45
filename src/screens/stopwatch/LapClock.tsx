import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useTickingNow } from '@/hooks/useTickingNow';
import { formatDuration } from '@/rules/durationFormats';
import { formatDifference, formatTargetPace } from '@/rules/races/raceText';
import { type Lap, readStopwatch } from '@/rules/races/stopwatch';
import type { Stopwatch } from '@/types/race';

import { Readout } from './Readout';

/** The largest sizes at which each time fits a 320 px screen. */
const LAP_FONT_SIZES = { minutes: 80, hours: 56 };

interface Props {
  stopwatch: Stopwatch;
  lap: Lap;
}

function getPaceStatus(behindSec: number): string {
  if (behindSec === 0) return 'On target';
  return behindSec > 0 ? 'Behind' : 'Ahead';
}

export function LapClock({ stopwatch, lap }: Props): ReactNode {
  const { lapSec, clockSec, behindSec } = readStopwatch(stopwatch, lap, useTickingNow());
  const targetSec = lap.targetEndSec - lap.targetStartSec;
  const pace = lap.isTransition ? null : formatTargetPace({ ...lap, targetSec }, stopwatch.format);

  return (
    <View>
      <Text
        role="timer"
        variant="figureHero"
        tone="white"
        fixedSize={LAP_FONT_SIZES[lapSec < 3600 ? 'minutes' : 'hours']}
      >
        {formatDuration(lapSec)}
      </Text>
      <Text variant="figureLarge" tone="white">
        <Text variant="bodyStrong" tone="white">
          {'Target '}
        </Text>
        {formatDuration(targetSec)}
        {pace !== null && <Text tone="white"> at {pace}</Text>}
      </Text>
      <View className="mb-1 mt-4 flex-row flex-wrap gap-3 border-t border-white/20 pt-4">
        <Readout label="Race clock" value={formatDuration(clockSec)} />
        <Readout label={getPaceStatus(behindSec)} value={formatDifference(behindSec)} />
      </View>
    </View>
  );
}
