import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { HealthProblem } from '@/rules/workoutSyncText';
import { selectHealthStoreName } from '@/store/selectors/device';
import { selectPlan } from '@/store/selectors/stored';
import { enableHealthSync } from '@/store/thunks/healthPermission';
import { saveSettings } from '@/store/thunks/settings';

import { HealthProblemMessage } from './HealthProblemMessage';
import { PhoneOnlyCard } from './PhoneOnlyCard';

export function HealthSyncCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { healthSync } = useAppSelector(selectPlan);
  const storeName = useAppSelector(selectHealthStoreName);
  const [problem, setProblem] = useState<HealthProblem | null>(null);

  async function handleChange(shouldSync: boolean): Promise<void> {
    setProblem(null);
    if (shouldSync) setProblem(await dispatch(enableHealthSync()));
    else await dispatch(saveSettings({ healthSync: false }));
  }

  if (storeName === null) {
    return (
      <PhoneOnlyCard
        title="Health sync"
        explanation="A browser has no health store. The phone app saves workouts to Apple Health or Health Connect."
      />
    );
  }
  return (
    <Card className="gap-3">
      <SwitchRow
        label="Health sync"
        description={`Saves each session you complete from now on to ${storeName}. Nothing is read.`}
        value={healthSync}
        onChange={handleChange}
      />
      {problem !== null && <HealthProblemMessage problem={problem} storeName={storeName} />}
    </Card>
  );
}
