import { RACE_FIGURES } from '@/data/raceFigures';
import type { Division } from '@/types/plan';
import type { RaceFormat, SplitId } from '@/types/race';

import { DIVISION_NAMES } from '../labels';
import { FORMAT_SCALES } from './segments';

/** A goal or a result. */
export interface Finish {
  format: RaceFormat;
  division: Division;
  totalSec: number;
}

interface Point {
  x: number;
  y: number;
}

/** Linear interpolation over `points`, sorted by `x`. Outside them it returns the nearest `y`. */
function interpolatePoints(points: readonly Point[], x: number): number {
  const lower = points.filter((point) => point.x <= x).at(-1);
  const upper = points.find((point) => point.x > x);
  if (!lower || !upper) return (lower ?? upper)?.y ?? 0;
  return lower.y + ((upper.y - lower.y) * (x - lower.x)) / (upper.x - lower.x);
}

/** What athletes of the division who finish in `totalSec` typically take for the split. */
export function getTypicalSplitSec(id: SplitId, { format, division, totalSec }: Finish): number {
  const shareIndex = RACE_FIGURES.segments.indexOf(id);
  const points = Object.entries(RACE_FIGURES.sharesByFinishMinutes[division]).map(
    ([minutes, shares]) => ({ x: Number(minutes) * 60, y: shares[shareIndex] ?? 0 }),
  );
  return Math.round(totalSec * interpolatePoints(points, totalSec / FORMAT_SCALES[format]));
}

/** Null for the Half format, which has no published results. */
export function describeStanding({ format, division, totalSec }: Finish): string | null {
  if (format !== 'full') return null;
  const divisionName = DIVISION_NAMES[division];
  const points = RACE_FIGURES.finishSecByPercentile[division].map((finishSec, index) => ({
    x: finishSec,
    y: RACE_FIGURES.percentiles[index] ?? 0,
  }));
  if (points.every(({ x }) => totalSec < x)) return `In the fastest 1% of ${divisionName}`;
  if (points.every(({ x }) => totalSec > x)) return `In the last 1% of ${divisionName} to finish`;
  const slowerPercent = Math.round(100 - interpolatePoints(points, totalSec));
  return `Ahead of about ${slowerPercent}% of ${divisionName}`;
}
