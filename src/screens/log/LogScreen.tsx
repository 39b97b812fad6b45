import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/hooks/store';
import { selectTrainingTotalsText } from '@/store/selectors/log';

import { SessionsView } from './sessions/SessionsView';
import { WeightsView } from './weights/WeightsView';

const VIEW_OPTIONS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'weights', label: 'Weights' },
] as const;

export function LogScreen(): ReactNode {
  const totalsText = useAppSelector(selectTrainingTotalsText);
  const [view, setView] = useState<'sessions' | 'weights'>('sessions');

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader eyebrow={totalsText} title="Log" />
          <SegmentedControl
            role="tab"
            label="Log view"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      {view === 'sessions' ? <SessionsView /> : <WeightsView />}
    </Screen>
  );
}
