import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate } from '@/rules/dateFormats';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DateTimeInputProps } from './DateTimeInputProps';
import { SystemPicker } from './SystemPicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The picker takes an instant. Noon, and this fixed date, are clear of every clock change. */
function toPickerValue(mode: DateTimeInputProps['mode'], value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2026-01-15T${value}`).toDate();
}

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  maximumDate,
}: DateTimeInputProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = mode === 'date' ? formatDate(value, 'full') : value;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        className="flex-row items-center justify-between gap-3 rounded-xl bg-field px-3.5 py-[15.5px]"
      >
        <Text variant="bodyStrong" className="shrink">
          {valueText}
        </Text>
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={18} tone="secondary" />
      </Touchable>
      {isPickerOpen && (
        <SystemPicker
          title={label}
          mode={mode}
          initialValue={toPickerValue(mode, value)}
          maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
          onClose={(pickedValue) => {
            setIsPickerOpen(false);
            if (pickedValue) onChange(dayjs(pickedValue).format(VALUE_FORMATS[mode]));
          }}
        />
      )}
    </>
  );
}
