import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { DestructiveButton } from '@/components/races/DestructiveButton';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/store';
import { useFormatParam } from '@/hooks/useRaceParams';
import { TIER_NAMES } from '@/rules/labels';
import { countFinishedLaps, listLaps } from '@/rules/races/stopwatch';
import { selectRaceTargets } from '@/store/selectors/races';
import { selectStopwatch } from '@/store/selectors/stopwatch';
import { stopwatchDiscarded } from '@/store/slices/stopwatch';

import { FinishedSplits } from './FinishedSplits';
import { FinishPanel } from './FinishPanel';
import { LapButton } from './LapButton';
import { LapPanel } from './LapPanel';
import { StartPanel } from './StartPanel';
import { UndoButton } from './UndoButton';

export function StopwatchScreen(): ReactNode {
  const requestedFormat = useFormatParam();
  const stopwatch = useAppSelector(selectStopwatch);
  const format = stopwatch?.format ?? requestedFormat;
  const targets = useAppSelector((state) => selectRaceTargets(state, format));
  const finishedLapCount = stopwatch ? countFinishedLaps(stopwatch) : 0;
  const [lap, nextLap] = listLaps(targets).slice(finishedLapCount);

  const header = (
    <BackHeader eyebrow={`${TIER_NAMES[format]} simulation`} title="Stopwatch">
      {finishedLapCount > 0 && <UndoButton />}
    </BackHeader>
  );
  const footer = (
    <LapButton format={format} hasStarted={stopwatch !== null} lap={lap} nextLap={nextLap} />
  );

  return (
    <Screen header={header} footer={footer}>
      {stopwatch === null ? (
        <StartPanel targets={targets} />
      ) : (
        <>
          {lap ? (
            <LapPanel stopwatch={stopwatch} lap={lap} targets={targets} />
          ) : (
            <FinishPanel stopwatch={stopwatch} goalSec={targets.goal.totalSec} />
          )}
          {finishedLapCount > 0 && <FinishedSplits stopwatch={stopwatch} targets={targets} />}
          <DestructiveButton
            verb="Discard"
            noun="attempt"
            consequence="The stopwatch goes back to zero, and its splits are lost."
            action={stopwatchDiscarded()}
          />
        </>
      )}
    </Screen>
  );
}
