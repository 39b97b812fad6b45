import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSuccessHaptic } from '@/device/haptics';
import { useBlockColours } from '@/hooks/useColours';
import { useTickingNow } from '@/hooks/useTickingNow';
import { formatDuration } from '@/rules/durationFormats';
import {
  COUNTDOWN_EXTENSION_SEC,
  endPhase,
  extendPhase,
  getCountdownPhase,
  getPhaseDurationSec,
  getRemainingSec,
} from '@/rules/session/countdown';
import type { Countdown } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';

interface Props {
  countdown: Countdown;
}

export function CountdownBar({ countdown }: Props): ReactNode {
  const { block, editDraft } = useSessionContext();
  const { accent, tint } = useBlockColours(block);
  const nowMs = useTickingNow();
  const remainingSec = getRemainingSec(countdown, nowMs);
  const phaseName = getCountdownPhase(countdown) === 'work' ? 'Work' : 'Rest';
  const isExpired = remainingSec === 0;

  const handleExpiry = useEffectEvent(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${phaseName} is over`);
    editDraft(endPhase(countdown, nowMs));
  });

  useEffect(() => {
    if (isExpired) handleExpiry();
  }, [isExpired]);

  return (
    <View className="-mt-1 flex-row flex-wrap items-center justify-end gap-x-2">
      <View
        role="timer"
        aria-label={`${phaseName} timer`}
        className="max-w-full grow basis-[8rem] flex-row items-center gap-3"
      >
        <Text variant="figureLarge" colour={accent}>
          {formatDuration(remainingSec)}
        </Text>
        <View className="flex-1 gap-1">
          <Text variant="tag" tone="quiet" numberOfLines={1}>
            {phaseName} · {countdown.label}
          </Text>
          <ProgressBar
            fraction={remainingSec / getPhaseDurationSec(countdown)}
            colour={accent}
            trackColour={tint}
          />
        </View>
      </View>
      <Touchable
        label={`+${COUNTDOWN_EXTENSION_SEC} s`}
        onPress={() => editDraft(extendPhase(countdown))}
        className="items-center justify-center px-1"
      >
        <Text variant="bodyStrong">+{COUNTDOWN_EXTENSION_SEC} s</Text>
      </Touchable>
      <Touchable
        label="Skip"
        onPress={() => editDraft(endPhase(countdown, nowMs))}
        className="items-center justify-center"
      >
        <Text variant="bodyStrong">Skip</Text>
      </Touchable>
    </View>
  );
}
