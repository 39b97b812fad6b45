import { type ReactNode, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { getNextMonday } from '@/rules/calendar';
import { cycleStarted } from '@/store/events';
import { selectToday } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';
import { commitAction } from '@/store/thunks/commitAction';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { StartDateField } from './StartDateField';
import { TierField } from './TierField';

interface Props {
  title: string;
  onStarted: () => void;
  onCancel: () => void;
}

export function NewCycleDialog({ title, onStarted, onCancel }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const today = useAppSelector(selectToday);
  // Fixed on opening, so that a double tap cannot start two cycles.
  const [cycleNumber] = useState(plan.cycleNumber + 1);
  const [tier, setTier] = useState(plan.tier);
  const [startDate, setStartDate] = useState(() => getNextMonday(today));

  async function startCycle(): Promise<void> {
    const isSaved = await dispatch(commitAction(cycleStarted({ cycleNumber, tier, startDate })));
    if (isSaved) onStarted();
  }

  return (
    <Dialog title={title} onClose={onCancel}>
      <Text tone="secondary">
        You go back to week 1, and any session under way is cleared. Your log, weights, races and
        badges stay.
      </Text>
      <TierField value={tier} onChange={setTier} />
      <StartDateField value={startDate} onChange={setStartDate} />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label={`Start cycle ${cycleNumber}`} onPress={startCycle} />
      </ButtonRow>
    </Dialog>
  );
}
