import { type RefCallback, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useCooldown } from '@/hooks/useCooldown';
import type { FieldFocus } from '@/hooks/useFieldFocus';
import { isSplitComplete } from '@/rules/races/isSplitComplete';
import type { TimeError } from '@/rules/races/parseRaceTime';
import {
  formatTimeTexts,
  normaliseTimeText,
  parseTimeTexts,
  type RaceDetails,
} from '@/rules/races/raceForm';
import { TIME_IDS } from '@/rules/races/segments';
import type { RaceTimes, TimeId } from '@/types/race';

/** Next, pressed from habit this soon after focus has moved by itself, would skip a field. */
const AUTO_ADVANCE_COOLDOWN_MS = 1000;

interface TimeInputProps {
  ref: RefCallback<TextInput>;
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
  onSubmitEditing(): void;
}

export interface TimeFields {
  /** The value of each valid field. */
  times: RaceTimes;
  isChanged: boolean;
  getInputProps(id: TimeId): TimeInputProps;
  /** Hides the error of the field being typed in, and of a blank field until `revealErrors`. */
  getVisibleError(id: TimeId): TimeError | undefined;
  /** Leaves the other fields as they are. */
  fillTimes(times: RaceTimes): void;
  /** Makes every error visible, and returns the first invalid field. */
  revealErrors(): TimeId | undefined;
}

function getNextId(id: TimeId): TimeId | undefined {
  return TIME_IDS[TIME_IDS.indexOf(id) + 1];
}

export function useTimeFields(
  initialTimes: RaceTimes,
  { format, division }: RaceDetails,
  { getFieldRef, focusField }: FieldFocus,
): TimeFields {
  const [initialTexts] = useState(() => formatTimeTexts(initialTimes));
  const [texts, setTexts] = useState(initialTexts);
  const [typingId, setTypingId] = useState<TimeId | null>(null);
  const [areErrorsRevealed, setAreErrorsRevealed] = useState(false);
  const autoAdvanceCooldown = useCooldown(AUTO_ADVANCE_COOLDOWN_MS);
  const { times, errors } = parseTimeTexts(texts, format);

  function getVisibleError(id: TimeId): TimeError | undefined {
    const isHidden = id === typingId || (!texts[id] && !areErrorsRevealed);
    return isHidden ? undefined : errors[id];
  }

  function changeText(id: TimeId, text: string): void {
    setTexts((current) => ({ ...current, [id]: text }));
    setTypingId(id);

    const nextId = getNextId(id);
    const isAppending = text.startsWith(texts[id] ?? '');
    if (id === 'total' || !isAppending || nextId === undefined || texts[nextId]) return;
    if (isSplitComplete(text, id, { format, division, totalSec: times.total })) {
      autoAdvanceCooldown.start();
      focusField(nextId);
    }
  }

  function finishTyping(id: TimeId): void {
    setTexts((current) => ({ ...current, [id]: normaliseTimeText(current[id] ?? '', id, format) }));
    setTypingId((current) => (current === id ? null : current));
  }

  function focusNextField(id: TimeId): void {
    if (!texts[id] && autoAdvanceCooldown.isActive()) return;
    const nextId = getNextId(id);
    if (nextId === undefined) Keyboard.dismiss();
    else focusField(nextId);
  }

  return {
    times,
    isChanged: TIME_IDS.some((id) => (texts[id] ?? '') !== (initialTexts[id] ?? '')),
    getVisibleError,
    getInputProps: (id) => ({
      ref: getFieldRef(id),
      value: texts[id] ?? '',
      isInvalid: getVisibleError(id) !== undefined,
      onChangeText: (text) => changeText(id, text),
      onBlur: () => finishTyping(id),
      onSubmitEditing: () => focusNextField(id),
    }),
    fillTimes: (filledTimes) => {
      setTexts((current) => ({ ...current, ...formatTimeTexts(filledTimes) }));
      setTypingId(null);
    },
    revealErrors: () => {
      setAreErrorsRevealed(true);
      setTypingId(null);
      return TIME_IDS.find((id) => errors[id] !== undefined);
    },
  };
}
