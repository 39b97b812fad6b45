import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/rules/durationFormats';
import type { TimeError } from '@/rules/races/parseRaceTime';

import { Button } from '../Button';
import { InlineMessage } from '../InlineMessage';

interface Props {
  error: TimeError;
  onAcceptSuggestion: (timeSec: number) => void;
}

export function TimeErrorMessage({ error, onAcceptSuggestion }: Props): ReactNode {
  const { message, suggestedSec } = error;
  return (
    <View className="gap-2">
      <InlineMessage message={message} />
      {suggestedSec !== undefined && (
        <Button
          label={`Use ${formatDuration(suggestedSec)}`}
          variant="secondary"
          onPress={() => onAcceptSuggestion(suggestedSec)}
        />
      )}
    </View>
  );
}
