import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { TierField } from '@/components/plan/TierField';
import { Section } from '@/components/Section';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { getCycleEndDate } from '@/rules/calendar';
import { formatDateRange } from '@/rules/dateFormats';
import { selectPlan } from '@/store/selectors/stored';
import { saveSettings } from '@/store/thunks/settings';

import { TrainingDaysSetting } from './TrainingDaysSetting';

export function PlanSection(): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const cycleDates = formatDateRange(plan.startDate, getCycleEndDate(plan.startDate));

  return (
    <Section title="Your plan" detail={`Cycle ${plan.cycleNumber} · ${cycleDates}`}>
      <Card className="gap-5">
        <TierField
          value={plan.tier}
          onChange={(tier) => dispatch(saveSettings({ tier }))}
          hint="If you switch, you stay in the same week. Completed sessions stay ticked, labelled with their tier."
        />
        <TrainingDaysSetting savedDays={plan.trainingDays} />
      </Card>
    </Section>
  );
}
