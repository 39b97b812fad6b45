import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { DurationInput } from '@/components/races/DurationInput';
import { TimeErrorMessage } from '@/components/races/TimeErrorMessage';
import { useAppDispatch } from '@/hooks/store';
import { formatDuration } from '@/rules/durationFormats';
import { TIER_NAMES } from '@/rules/labels';
import { parseRaceTime, type TimeError } from '@/rules/races/parseRaceTime';
import { describeReading } from '@/rules/races/raceText';
import type { Finish } from '@/rules/races/typicalTimes';
import { goalTimeSet } from '@/store/slices/goalTimes';
import { commitAction } from '@/store/thunks/commitAction';

interface Props {
  goal: Finish;
  onClose: () => void;
}

export function GoalDialog({ goal: { format, totalSec }, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(formatDuration(totalSec));
  const [error, setError] = useState<TimeError | null>(null);
  const result = parseRaceTime(text, 'total', format);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function saveGoal(): Promise<void> {
    if (!result.ok) return setError(result);
    if (result.value === null) return setError({ message: 'Enter your goal time.' });
    const isSaved = await dispatch(commitAction(goalTimeSet({ format, goalSec: result.value })));
    if (isSaved) onClose();
  }

  return (
    <Dialog title={`Your ${TIER_NAMES[format]} goal`} onClose={onClose}>
      <FormField label="Goal time" detail={describeReading(text, result.ok ? result.value : null)}>
        <DurationInput
          label="Goal time"
          size="large"
          isInvalid={error !== null}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={saveGoal}
        />
        {error && (
          <TimeErrorMessage
            error={error}
            onAcceptSuggestion={(timeSec) => changeText(formatDuration(timeSec))}
          />
        )}
      </FormField>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" onPress={saveGoal} />
      </ButtonRow>
    </Dialog>
  );
}
