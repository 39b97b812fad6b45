import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CycleProgress, findCompletion } from '@/rules/progress';
import { WEEK_NUMBERS } from '@/rules/schedule';
import { SESSIONS_PER_WEEK } from '@/types/plan';

const DAY_INDICES = Array.from({ length: SESSIONS_PER_WEEK }, (_, index) => index + 1);

interface Props {
  progress: CycleProgress;
  scale: number;
}

/** One column for each week and one cell for each session. */
export function ProgressGrid({ progress, scale }: Props): ReactNode {
  const cellStyle = { width: 64 * scale, height: 64 * scale, borderRadius: 17 * scale };
  return (
    <View className="flex-row justify-between">
      {WEEK_NUMBERS.map((week) => (
        <View key={week} style={{ gap: 14 * scale }}>
          {DAY_INDICES.map((dayIndex) => (
            <View
              key={dayIndex}
              className={findCompletion(progress, { week, dayIndex }) ? 'bg-white' : 'bg-track'}
              style={cellStyle}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
