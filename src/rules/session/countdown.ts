import type { Countdown } from '@/types/sessionDraft';

import type { DraftPatch } from './draft';

export const COUNTDOWN_EXTENSION_SEC = 15;

/** A countdown runs its timed work, if it has any, and then its rest. */
export function getCountdownPhase(countdown: Countdown): 'work' | 'rest' {
  return countdown.workSec > 0 ? 'work' : 'rest';
}

export function getPhaseDurationSec(countdown: Countdown): number {
  return getCountdownPhase(countdown) === 'work' ? countdown.workSec : countdown.restSec;
}

function getPhaseEndMs(countdown: Countdown): number {
  return countdown.startedAtMs + getPhaseDurationSec(countdown) * 1000;
}

export function getRemainingSec(countdown: Countdown, nowMs: number): number {
  const remainingSec = Math.ceil((getPhaseEndMs(countdown) - nowMs) / 1000);
  return Math.min(Math.max(remainingSec, 0), getPhaseDurationSec(countdown));
}

export function extendPhase(countdown: Countdown): DraftPatch {
  const field = getCountdownPhase(countdown) === 'work' ? 'workSec' : 'restSec';
  return { countdown: { ...countdown, [field]: countdown[field] + COUNTDOWN_EXTENSION_SEC } };
}

/** Checks a set and starts its rest at `nowMs`, which replaces any running countdown. */
export function checkSet(
  { setKey, label, restSec }: Pick<Countdown, 'setKey' | 'label' | 'restSec'>,
  nowMs: number,
): DraftPatch {
  return {
    ...(setKey !== null && { checkedSets: { [setKey]: true } }),
    countdown: restSec > 0 ? { setKey, label, restSec, workSec: 0, startedAtMs: nowMs } : null,
  };
}

/** Unchecks a set, and cancels the countdown if that set started it. */
export function uncheckSet(setKey: string, countdown: Countdown | null): DraftPatch {
  return {
    checkedSets: { [setKey]: false },
    ...(countdown?.setKey === setKey && { countdown: null }),
  };
}

/** Rest runs from the moment the work ended, which may have been while the phone was locked. */
export function endPhase(countdown: Countdown, nowMs: number): DraftPatch {
  return getCountdownPhase(countdown) === 'work'
    ? checkSet(countdown, Math.min(nowMs, getPhaseEndMs(countdown)))
    : { countdown: null };
}
