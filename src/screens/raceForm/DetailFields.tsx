import { memo, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { DateTimeInput } from '@/components/dateTime/DateTimeInput';
import { FormField } from '@/components/FormField';
import { DivisionPicker } from '@/components/plan/DivisionPicker';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import type { RaceDetails } from '@/rules/races/raceForm';
import { FORMAT_OPTIONS } from '@/rules/races/raceText';
import type { LocalDate } from '@/types/primitives';

const KIND_OPTIONS = [
  { value: 'race', label: 'Race' },
  { value: 'simulation', label: 'Simulation' },
] as const;

const SIMULATION_HINT = 'A simulation sets your targets until you log a real race of its format.';

interface Props {
  details: RaceDetails;
  today: LocalDate;
  nameError: string | null;
  nameRef: Ref<TextInput>;
  onChange: (details: RaceDetails) => void;
}

export const DetailFields = memo(function DetailFields({
  details,
  today,
  nameError,
  nameRef,
  onChange,
}: Props): ReactNode {
  return (
    <Card className="gap-4">
      <TextField
        ref={nameRef}
        label="Event name"
        detail={details.eventName === '' ? 'Optional' : undefined}
        error={nameError}
        autoCapitalize="words"
        returnKeyType="done"
        value={details.eventName}
        onChangeText={(eventName) => onChange({ ...details, eventName })}
      />
      <FormField label="Date">
        <DateTimeInput
          label="Date"
          mode="date"
          maximumDate={today}
          value={details.date}
          onChange={(date) => onChange({ ...details, date })}
        />
      </FormField>
      <FormField label="Format" hint={details.isSimulation ? SIMULATION_HINT : undefined}>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={details.format}
          onChange={(format) => onChange({ ...details, format })}
        />
        <SegmentedControl
          label="Kind of result"
          options={KIND_OPTIONS}
          value={details.isSimulation ? 'simulation' : 'race'}
          onChange={(kind) => onChange({ ...details, isSimulation: kind === 'simulation' })}
        />
      </FormField>
      <FormField label="Division">
        <DivisionPicker
          value={details.division}
          onChange={(division) => onChange({ ...details, division })}
        />
      </FormField>
    </Card>
  );
});
