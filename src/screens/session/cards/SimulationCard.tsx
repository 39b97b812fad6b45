import type { ReactNode } from 'react';

import { BlockCallout } from '@/components/progress/BlockCallout';
import { StopwatchButton } from '@/components/races/StopwatchButton';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { selectStopwatch } from '@/store/selectors/stopwatch';

import { useSessionContext } from '../SessionContext';

export function SimulationCard(): ReactNode {
  const { block, template, isEditable } = useSessionContext();
  const isStopwatchStarted = useAppSelector((state) => selectStopwatch(state) !== null);
  // A started stopwatch stays reachable after Complete, so that its splits can still be saved.
  if (!isEditable && !isStopwatchStarted) return null;

  return (
    <BlockCallout block={block} title="Time every split">
      <Text>One big button takes you round the course against your targets.</Text>
      <StopwatchButton format={template.tier} startLabel="Open stopwatch" className="mt-1.5" />
    </BlockCallout>
  );
}
