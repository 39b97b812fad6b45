import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DurationInput } from '@/components/races/DurationInput';
import { SplitLabel } from '@/components/races/SplitLabel';
import { TimeErrorMessage } from '@/components/races/TimeErrorMessage';
import { getTimeName } from '@/rules/races/segments';
import type { SplitId } from '@/types/race';

import type { TimeFields } from './useTimeFields';

interface Props {
  id: SplitId;
  fields: TimeFields;
}

export function SplitField({ id, fields }: Props): ReactNode {
  const error = fields.getVisibleError(id);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <SplitLabel id={id} />
        <DurationInput
          label={getTimeName(id)}
          size="compact"
          returnKeyType={id === 'transitions' ? 'done' : 'next'}
          {...fields.getInputProps(id)}
        />
      </View>
      {error && (
        <TimeErrorMessage
          error={error}
          onAcceptSuggestion={(timeSec) => fields.fillTimes({ [id]: timeSec })}
        />
      )}
    </View>
  );
}
