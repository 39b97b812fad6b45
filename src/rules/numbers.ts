export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
