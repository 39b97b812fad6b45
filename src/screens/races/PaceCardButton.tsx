import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { ShareSheet } from '@/components/share/ShareSheet';
import { formatDuration } from '@/rules/durationFormats';
import type { RaceTargets } from '@/rules/races/targets';

import { PACE_CARD_SIZE, PaceCard } from './PaceCard';

interface Props {
  targets: RaceTargets;
}

export function PaceCardButton({ targets }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Share pace card" icon="share" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ShareSheet
          title="Pace card"
          cardLabel={`Every split target for a goal of ${formatDuration(targets.goal.totalSec)}`}
          fileName="sledline-pace-card"
          size={PACE_CARD_SIZE}
          renderCard={(scale) => <PaceCard targets={targets} scale={scale} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
