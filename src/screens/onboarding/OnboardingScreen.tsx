import { type ReactNode, useState } from 'react';

import { useAppSelector } from '@/hooks/store';
import { getNextMonday } from '@/rules/calendar';
import { selectToday } from '@/store/selectors/progress';
import type { PlanChoices } from '@/store/thunks/plan';
import type { LocalDate } from '@/types/primitives';

import { ChoicesStep } from './ChoicesStep';
import { WelcomeStep } from './WelcomeStep';

function createDefaultChoices(today: LocalDate): PlanChoices {
  return {
    tier: 'full',
    startDate: getNextMonday(today),
    trainingDays: [1, 2, 4, 6],
    units: 'kg',
    division: 'open_w',
    remindersOn: false,
  };
}

export function OnboardingScreen(): ReactNode {
  const today = useAppSelector(selectToday);
  const [step, setStep] = useState<'welcome' | 'choices'>('welcome');
  const [changes, setChanges] = useState<Partial<PlanChoices>>({});

  if (step === 'welcome') return <WelcomeStep onContinue={() => setStep('choices')} />;
  return (
    <ChoicesStep
      choices={{ ...createDefaultChoices(today), ...changes }}
      onChange={(change) => setChanges((earlierChanges) => ({ ...earlierChanges, ...change }))}
      onBack={() => setStep('welcome')}
    />
  );
}
