const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];
const LARGEST_TICK_STEP = 500;
const MAX_STEPS_ACROSS_DATA = 4;
/** Equal or close weights get an axis that spans at least this fraction of the heaviest. */
const MIN_SPAN_FRACTION = 0.2;
/** The least distance, in steps, between a point and an end of the axis. */
const MARGIN_STEPS = 0.25;

export interface WeightAxis {
  min: number;
  max: number;
  /** Round values from `min` to `max`. */
  ticks: number[];
}

/** `weights` holds at least one weight, in the units that the axis shows. */
export function getWeightAxis(weights: readonly number[]): WeightAxis {
  const lightest = Math.min(...weights);
  const heaviest = Math.max(...weights);
  const span = Math.max(heaviest - lightest, heaviest * MIN_SPAN_FRACTION);
  const step = TICK_STEPS.find((size) => span / size <= MAX_STEPS_ACROSS_DATA) ?? LARGEST_TICK_STEP;
  const middle = (lightest + heaviest) / 2;
  const halfRange = span / 2 + step * MARGIN_STEPS;
  const min = Math.max(Math.floor((middle - halfRange) / step), 0) * step;
  const max = Math.ceil((middle + halfRange) / step) * step;
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
  return { min, max, ticks };
}

/** The position of `weight`, from 0 at the bottom of the axis to 1 at the top. */
export function getAxisFraction({ min, max }: WeightAxis, weight: number): number {
  return (weight - min) / (max - min);
}
