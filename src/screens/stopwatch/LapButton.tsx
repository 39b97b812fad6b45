import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playTapHaptic } from '@/device/haptics';
import { useAppDispatch } from '@/hooks/store';
import { useCooldown } from '@/hooks/useCooldown';
import { type Lap, MIN_TAP_INTERVAL_MS } from '@/rules/races/stopwatch';
import { tapStopwatch } from '@/store/thunks/stopwatch';
import type { RaceFormat } from '@/types/race';

interface Props {
  format: RaceFormat;
  hasStarted: boolean;
  /** Undefined after the finish. */
  lap: Lap | undefined;
  nextLap: Lap | undefined;
}

function getButtonText({ hasStarted, lap, nextLap }: Props): { label: string; hint: string } {
  if (!lap) return { label: 'Review and save', hint: 'Your splits are filled in' };
  const { name } = lap.segment;
  if (!hasStarted) return { label: `Start ${name}`, hint: 'Starts the race clock' };
  if (lap.isTransition) return { label: `Start ${name}`, hint: 'Ends the transition' };
  const hint = nextLap ? `Next: ${nextLap.segment.name}` : 'Stops the race clock';
  return { label: `Finish ${name}`, hint };
}

export function LapButton(props: Props): ReactNode {
  const dispatch = useAppDispatch();
  const cooldown = useCooldown(MIN_TAP_INTERVAL_MS);
  const { label, hint } = getButtonText(props);

  async function handlePress(): Promise<void> {
    if (cooldown.isActive()) return;
    cooldown.start();
    // The form replaces this screen, so that saving returns to whatever opened the stopwatch.
    if (!props.lap) return router.replace('/race/simulation');
    const isSaved = await dispatch(tapStopwatch(props.format));
    if (isSaved) playTapHaptic();
  }

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={handlePress}
      className="min-h-36 items-center justify-center gap-1 rounded-[20px] bg-ink p-3"
    >
      <Text variant="display" tone="inverse" className="text-center">
        {label}
      </Text>
      <Text tone="inverse" className="text-center">
        {hint}
      </Text>
    </Touchable>
  );
}
