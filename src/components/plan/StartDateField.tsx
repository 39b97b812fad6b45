import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { describeStartDate } from '@/rules/planChoices';
import { selectToday } from '@/store/selectors/progress';
import type { LocalDate } from '@/types/primitives';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DateTimeInput } from '../dateTime/DateTimeInput';
import { FormField } from '../FormField';

interface Props {
  value: LocalDate;
  onChange: (startDate: LocalDate) => void;
}

export function StartDateField({ value, onChange }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  return (
    <FormField label="Start date" hint={describeStartDate(value, today)}>
      <ButtonRow>
        <DateTimeInput label="Start date" mode="date" value={value} onChange={onChange} />
        <Button
          label="Start today"
          variant="secondary"
          icon={value === today ? 'check' : undefined}
          onPress={() => onChange(today)}
        />
      </ButtonRow>
    </FormField>
  );
}
