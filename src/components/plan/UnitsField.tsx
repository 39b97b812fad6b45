import type { ReactNode } from 'react';

import { type Units, unitsSchema } from '@/types/plan';

import { FormField } from '../FormField';
import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = unitsSchema.options.map((units) => ({ value: units, label: units }));

interface Props {
  value: Units;
  onChange: (units: Units) => void;
  hint?: string;
}

export function UnitsField({ value, onChange, hint }: Props): ReactNode {
  return (
    <FormField label="Units" hint={hint}>
      <SegmentedControl label="Units" options={OPTIONS} value={value} onChange={onChange} />
    </FormField>
  );
}
