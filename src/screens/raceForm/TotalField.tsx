import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { DurationInput } from '@/components/races/DurationInput';
import { TimeErrorMessage } from '@/components/races/TimeErrorMessage';
import { describeReading } from '@/rules/races/raceText';

import type { TimeFields } from './useTimeFields';

interface Props {
  fields: TimeFields;
}

export function TotalField({ fields }: Props): ReactNode {
  const inputProps = fields.getInputProps('total');
  const error = fields.getVisibleError('total');
  return (
    <Card>
      <FormField
        label="Total time"
        detail={describeReading(inputProps.value, fields.times.total ?? null)}
      >
        <DurationInput label="Total time" size="large" {...inputProps} />
        {error && (
          <TimeErrorMessage
            error={error}
            onAcceptSuggestion={(total) => fields.fillTimes({ total })}
          />
        )}
      </FormField>
    </Card>
  );
}
