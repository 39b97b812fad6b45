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
  // `value` may follow only after a save. Rendering the old one meanwhile would interrupt typing.
  const [edit, setEdit] = useState<{ text: string; baseValue: string } | null>(null);
  if (edit !== null && edit.baseValue !== value) setEdit(null);

  function handleChange(text: string): void {
    setEdit({ text, baseValue: value });
    if (COMPLETE_VALUE_PATTERN.test(text)) onChange(text);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      max={maximumDate}
      value={edit?.text ?? value}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setEdit(null)}
      className="min-h-[52px] w-full rounded-xl bg-field px-3.5 font-strong text-body text-ink"
    />
  );
}
