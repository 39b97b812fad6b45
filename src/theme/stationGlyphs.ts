/** SVG stroke paths on a 24 × 24 grid, by station id. */
export const STATION_GLYPH_PATHS = {
  ski_erg: 'M12 3v14M7 3h10M7 3l-2 9M17 3l2 9M6 21h12M9.5 21a2.5 2.5 0 1 1 5 0',
  sled_push: 'M2 20h17q3 0 3-3M6 20V6M10 16h7M10 13h7M12 6h8m-3-3 3 3-3 3',
  sled_pull: 'M12 20h10M19 20V8M13 16h4M13 19q-3-5-5-2t-6-1M12 7H4m3-3L4 7l3 3',
  burpee_broad_jumps: 'M2 20h20M3 16q4-13 9 0 4-16 9-2m-3-1 3 1 1-3',
  row: 'M2 19h20M4 19v2M20 19v2M5 15h4M14 12 8 8M8 6v4M14 13a4 4 0 1 0 8 0 4 4 0 0 0-8 0',
  farmers_carry: 'M8.5 10 7 5q0-2 2-2h6q2 0 2 2l-1.5 5M8.5 21a6.5 6.5 0 1 1 7 0z',
  sandbag_lunges: 'M6 9h12q4 0 4 4.5T18 18H6q-4 0-4-4.5T6 9M8 9v9M16 9v9M9 9q3-6 6 0',
  wall_balls: 'M20 22V3M13 3h7v6h-7zM4 17a4 4 0 1 0 8 0 4 4 0 0 0-8 0M7 10q0-3 3-4',
} as const;
