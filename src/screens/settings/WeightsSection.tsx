import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { DivisionField } from '@/components/plan/DivisionField';
import { UnitsField } from '@/components/plan/UnitsField';
import { Section } from '@/components/Section';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectPlan } from '@/store/selectors/stored';
import { saveSettings } from '@/store/thunks/settings';

export function WeightsSection(): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);

  return (
    <Section title="Weights">
      <Card className="gap-5">
        <UnitsField
          value={plan.units}
          onChange={(units) => dispatch(saveSettings({ units }))}
          hint="Only the display changes, never your log."
        />
        <DivisionField
          value={plan.division}
          units={plan.units}
          onChange={(division) => dispatch(saveSettings({ division }))}
          hint="Race weights and suggested loads follow your division. Past races keep theirs."
        />
      </Card>
    </Section>
  );
}
