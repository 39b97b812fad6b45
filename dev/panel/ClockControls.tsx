import dayjs from 'dayjs';
import { type ReactNode, useSyncExternalStore } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Section } from '@/components/Section';
import { toLocalDate } from '@/rules/calendar';
import { formatDate } from '@/rules/dateFormats';
import type { FakeClock } from '@test/fakes/FakeClock';

const JUMPS = [
  { label: '−1 day', dayCount: -1 },
  { label: '+1 day', dayCount: 1 },
  { label: '−1 week', dayCount: -7 },
  { label: '+1 week', dayCount: 7 },
];

interface Props {
  clock: FakeClock;
}

export function ClockControls({ clock }: Props): ReactNode {
  const today = useSyncExternalStore(clock.subscribeToResume, () => toLocalDate(clock.getNow()));
  return (
    <Section title="Date" detail={formatDate(today, 'full')}>
      <ButtonRow>
        {JUMPS.map(({ label, dayCount }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => clock.resumeAt(dayjs(clock.getNow()).add(dayCount, 'day').toDate())}
          />
        ))}
        <Button label="Real date" variant="secondary" onPress={() => clock.resumeAt(new Date())} />
      </ButtonRow>
    </Section>
  );
}
