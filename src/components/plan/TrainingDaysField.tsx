import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTrainingDaysError } from '@/rules/planChoices';

import { FormField } from '../FormField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
];

interface Props {
  /** May hold any number of weekdays. The field shows an error unless there are four. */
  value: number[];
  onChange: (trainingDays: number[]) => void;
  hint?: string;
}

export function TrainingDaysField({ value, onChange, hint }: Props): ReactNode {
  return (
    <FormField label="Training days" error={getTrainingDaysError(value)} hint={hint}>
      <View role="group" aria-label="Training days" className="flex-row flex-wrap gap-0.5">
        {WEEKDAYS.map(({ weekday, name }) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={name}
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
                )
              }
              className={clsx(
                'max-w-[4rem] grow basis-[2.25rem] items-center justify-center rounded-xl',
                isSelected ? 'bg-ink' : 'bg-field',
              )}
            >
              <Text variant="captionStrong" tone={isSelected ? 'inverse' : 'secondary'}>
                {name.slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}
