import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/hooks/store';
import { formatDate } from '@/rules/dateFormats';
import { selectToday } from '@/store/selectors/progress';
import { selectAgenda } from '@/store/selectors/sessions';

import { BlockHero } from './BlockHero';
import { BlockIntroduction } from './BlockIntroduction';
import { CatchUpRow } from './CatchUpRow';
import { CountdownHero } from './CountdownHero';
import { CycleCard } from './CycleCard';
import { CycleCompleteCard } from './CycleCompleteCard';
import { NextSessionCard } from './NextSessionCard';
import { UnderWayRows } from './UnderWayRows';
import { WeekDoneCard } from './WeekDoneCard';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactNode {
  const today = useAppSelector(selectToday);
  const agenda = useAppSelector(selectAgenda);
  const isCycleActive = agenda.kind !== 'notStarted' && agenda.kind !== 'cycleComplete';

  return (
    <Screen
      header={
        <TabHeader eyebrow={formatDate(today, 'long')} title="Today">
          <IconButton
            label="Achievements"
            icon="award"
            onPress={() => router.navigate('/achievements')}
          />
          <IconButton
            label="Settings"
            icon="settings"
            onPress={() => router.navigate('/settings')}
          />
        </TabHeader>
      }
    >
      {agenda.kind === 'notStarted' && <CountdownHero />}
      {agenda.kind === 'cycleComplete' && <CycleCompleteCard />}
      {isCycleActive && <BlockHero />}
      {(agenda.kind === 'weekDone' || agenda.kind === 'finalWeekDone') && <WeekDoneCard />}
      <UnderWayRows />
      {'session' in agenda && <NextSessionCard session={agenda.session} />}
      <CatchUpRow />
      {isCycleActive && <WeekStrip />}
      {agenda.kind !== 'cycleComplete' && <BlockIntroduction />}
      <CycleCard />
    </Screen>
  );
}
