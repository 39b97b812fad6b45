import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { SPLIT_IDS } from '@/rules/races/segments';
import type { SumMismatch } from '@/rules/races/splitSum';

import { SplitField } from './SplitField';
import { SumWarning } from './SumWarning';
import type { TimeFields } from './useTimeFields';

interface Props {
  fields: TimeFields;
  mismatch: SumMismatch | null;
}

export function SplitFields({ fields, mismatch }: Props): ReactNode {
  return (
    <Section title="Splits" detail="Optional. Type 428 for 4:28">
      <Card className="gap-2">
        {SPLIT_IDS.map((id) => (
          <SplitField key={id} id={id} fields={fields} />
        ))}
        {mismatch && (
          <SumWarning
            mismatch={mismatch}
            onBalance={(transitions) => fields.fillTimes({ transitions })}
          />
        )}
      </Card>
    </Section>
  );
}
