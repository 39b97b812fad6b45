import type { ReactNode } from 'react';

import { SplitLabel } from '@/components/races/SplitLabel';
import { SplitRow } from '@/components/races/SplitRow';
import { FIGURE_COLUMN_CLASSES } from '@/components/races/SplitTable';
import { Text } from '@/components/Text';
import { formatDuration } from '@/rules/durationFormats';
import { getTimeName } from '@/rules/races/segments';
import type { SplitId } from '@/types/race';

interface Props {
  id: SplitId;
  targetSec: number;
  pace: string | null;
  clockSec?: number;
  isFallback?: boolean;
}

export function TargetRow({ id, targetSec, pace, clockSec, isFallback = false }: Props): ReactNode {
  const target = formatDuration(targetSec);
  const clock = clockSec === undefined ? null : formatDuration(clockSec);
  const tag = isFallback ? 'Default' : null;
  const labelParts = [getTimeName(id), `target ${target}`, pace, clock && `clock ${clock}`, tag];

  return (
    <SplitRow label={labelParts.filter(Boolean).join(', ')}>
      <SplitLabel id={id} detail={pace} tag={tag} />
      <Text variant="figureMedium" className={FIGURE_COLUMN_CLASSES}>
        {target}
      </Text>
      <Text variant="figureSmall" tone="quiet" className={FIGURE_COLUMN_CLASSES}>
        {clock}
      </Text>
    </SplitRow>
  );
}
