import { type ReactNode, useState } from 'react';

import type { DateTimeInputProps } from './DateTimeInputProps';

/** A browser reports a year that is still being typed as 0002, 0020 and so on. */
const COMPLETE_VALUE_PATTERN = /^(20\d\d-\d\d-\d\d|\d\d:\d\d)$/;

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  maximumDate,
}: DateTimeInputProps): ReactNode {
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function handleChange(nextValue: string): void {
    const isComplete = COMPLETE_VALUE_PATTERN.test(nextValue);
    setIncompleteValue(isComplete ? null : nextValue);
    if (isComplete) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      max={maximumDate}
      value={incompleteValue ?? value}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setIncompleteValue(null)}
      className="min-h-[52px] w-full rounded-xl bg-field px-3.5 font-strong text-body text-ink"
    />
  );
}
