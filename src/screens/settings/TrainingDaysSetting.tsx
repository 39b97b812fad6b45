import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { TrainingDaysField } from '@/components/plan/TrainingDaysField';
import { Text } from '@/components/Text';
import { useAppDispatch } from '@/hooks/store';
import { getTrainingDaysError } from '@/rules/planChoices';
import { saveSettings } from '@/store/thunks/settings';

interface Draft {
  days: number[];
  status: 'invalid' | 'saving' | 'failed';
}

interface Props {
  savedDays: number[];
}

/** Swapping a day passes through three or five days, so a selection is a draft until it is valid. */
export function TrainingDaysSetting({ savedDays }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<Draft | null>(null);

  async function saveDays(days: number[]): Promise<void> {
    setDraft({ days, status: 'saving' });
    const isSaved = await dispatch(saveSettings({ trainingDays: days }));
    const outcome: Draft | null = isSaved ? null : { days, status: 'failed' };
    setDraft((latestDraft) => (latestDraft?.days === days ? outcome : latestDraft));
  }

  function handleChange(days: number[]): void {
    if (getTrainingDaysError(days) === null) void saveDays(days);
    else setDraft({ days, status: 'invalid' });
  }

  return (
    <View className="gap-2">
      <TrainingDaysField
        value={draft?.days ?? savedDays}
        onChange={handleChange}
        hint="Sessions and their reminders move to these days. Your log keeps its dates."
      />
      {draft !== null && draft.status !== 'saving' && (
        <Text variant="captionStrong" tone="secondary">
          Not saved yet. Your plan still uses your previous days.
        </Text>
      )}
      {draft?.status === 'failed' && (
        <Button label="Save training days" onPress={() => saveDays(draft.days)} />
      )}
    </View>
  );
}
