import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBlockForWeek } from '@/data/blocks';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { countDays } from '@/rules/calendar';
import { formatDate } from '@/rules/dateFormats';
import { formatQuantity } from '@/rules/labels';
import { describeStartDate } from '@/rules/planChoices';
import { selectToday } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';
import { saveSettings } from '@/store/thunks/settings';

import { Hero } from './Hero';

export function CountdownHero(): ReactNode {
  const dispatch = useAppDispatch();
  const { startDate } = useAppSelector(selectPlan);
  const today = useAppSelector(selectToday);
  const [isConfirming, setIsConfirming] = useState(false);
  const block = getBlockForWeek(1);
  const { solid } = useBlockColours(block);

  return (
    <>
      <Hero
        eyebrow={`${block.name} starts in`}
        title={formatQuantity(countDays(today, startDate), 'day')}
        message={`Week 1 opens on ${formatDate(startDate, 'long')}.`}
        colour={solid}
      >
        <Touchable
          label="Begin today instead"
          onPress={() => setIsConfirming(true)}
          className="w-full items-center justify-center rounded-xl border border-white/50 px-3"
        >
          <Text variant="bodyStrong" tone="white">
            Begin today instead
          </Text>
        </Touchable>
      </Hero>
      {isConfirming && (
        <ConfirmDialog
          title="Begin today?"
          message={`Week 1 opens now. ${describeStartDate(today, today)}`}
          confirmLabel="Begin today"
          onConfirm={() => dispatch(saveSettings({ startDate: today }))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
