import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { DivisionField } from '@/components/plan/DivisionField';
import { RemindersField } from '@/components/plan/RemindersField';
import { StartDateField } from '@/components/plan/StartDateField';
import { TierField } from '@/components/plan/TierField';
import { TrainingDaysField } from '@/components/plan/TrainingDaysField';
import { UnitsField } from '@/components/plan/UnitsField';
import { Screen } from '@/components/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { getTrainingDaysError } from '@/rules/planChoices';
import { selectReminderPermission } from '@/store/selectors/device';
import { createPlan, type PlanChoices } from '@/store/thunks/plan';

interface Props {
  choices: PlanChoices;
  onChange: (changes: Partial<PlanChoices>) => void;
  onBack: () => void;
}

export function ChoicesStep({ choices, onChange, onBack }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const reminderPermission = useAppSelector(selectReminderPermission);
  useHardwareBack(onBack);

  return (
    <Screen
      header={<BackHeader title="Set up your plan" onBack={onBack} />}
      footer={
        <>
          {' '}
          <Button
            label="Start my plan"
            disabled={getTrainingDaysError(choices.trainingDays) !== null}
            onPress={() => dispatch(createPlan(choices))}
          />
          {/* "Continue" was in this position a moment ago. */}
          <DoubleTapGuard />
        </>
      }
    >
      <TierField value={choices.tier} onChange={(tier) => onChange({ tier })} />
      <Card className="gap-5">
        <StartDateField
          value={choices.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
        <TrainingDaysField
          value={choices.trainingDays}
          onChange={(trainingDays) => onChange({ trainingDays })}
        />
      </Card>
      <Card className="gap-5">
        <UnitsField value={choices.units} onChange={(units) => onChange({ units })} />
        <DivisionField
          value={choices.division}
          units={choices.units}
          onChange={(division) => onChange({ division })}
        />
      </Card>
      {reminderPermission !== 'unsupported' && (
        <Card>
          <RemindersField
            value={choices.remindersOn}
            description="On the morning of each training day. You can change the time in Settings."
            onChange={(remindersOn) => onChange({ remindersOn })}
          />
        </Card>
      )}
    </Screen>
  );
}
