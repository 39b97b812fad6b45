/** Not an interface, because victory-native needs a type with an implicit index signature. */
export type ChartPoint = {
  week: number;
  /** From 0 at the bottom of the plot to 1 at the top. Null for a week with no entry. */
  fraction: number | null;
};
