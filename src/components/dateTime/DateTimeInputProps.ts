import type { LocalDate } from '@/types/primitives';

export interface DateTimeInputProps {
  /** The accessible name. */
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, and `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  maximumDate?: LocalDate;
}
