import type { ReactNode } from 'react';

import { useClock } from '@/hooks/useClock';
import { formatDuration } from '@/rules/durationFormats';
import type { Exercise } from '@/types/programme';

import { useSessionContext } from '../SessionContext';
import { TintedButton } from './TintedButton';

interface Props {
  exercise: Exercise;
  name: string;
  /** The set to check when the time is up. */
  setKey: string | null;
}

/** Renders nothing for an exercise that is not timed. */
export function TimerButton({
  exercise: { durationSec, restSec },
  name,
  setKey,
}: Props): ReactNode {
  const { isEditable, editDraft } = useSessionContext();
  const clock = useClock();
  if (!isEditable || durationSec === null) return null;

  const text = `Time ${formatDuration(durationSec)}`;
  return (
    <TintedButton
      text={text}
      label={`${text} of ${name}`}
      icon="play"
      className="self-start"
      onPress={() =>
        editDraft({
          countdown: {
            setKey,
            label: name,
            workSec: durationSec,
            restSec,
            startedAtMs: clock.getNow().getTime(),
          },
        })
      }
    />
  );
}
