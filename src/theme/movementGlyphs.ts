/** SVG stroke paths on a 24 × 24 grid, for the movements that are not stations. */
export const MOVEMENT_GLYPH_PATHS = {
  run: 'M14 4.5a1.8 1.8 0 1 0 3.6 0 1.8 1.8 0 0 0-3.6 0M6.5 10.5l3-2.5 4.5.8 2.2 3.4 3.3-.2M14 8.8 11 14l4 2.7-1.2 4.8M11 14l-2.5 4-4.5.3',
  lift: 'M8 12h8M8 6.5v11M5 8.5v7M2 12h3M16 6.5v11M19 8.5v7M19 12h3',
  bodyweight:
    'M10.2 4.5a1.8 1.8 0 1 0 3.6 0 1.8 1.8 0 0 0-3.6 0M5 7.5l7 2.2 7-2.2M12 9.7v4.8L8 21M12 14.5l4 6.5',
} as const;
