import type { AchievementId } from '@/types/achievement';

/** SVG fill paths on a 64 × 64 grid. */
const OUTLINES = {
  disc: 'M32 3a29 29 0 1 0 0 58 29 29 0 0 0 0-58z',
  shield: 'M32 3 57 10v22q0 20-25 29Q7 52 7 32V10z',
  hexagon: 'M32 3 57 17.5v29L32 61 7 46.5v-29z',
  octagon: 'M20.5 4h23L60 20.5v23L43.5 60h-23L4 43.5v-23z',
  rosette:
    'M32 2l6.7 4.9L47 6l3.4 7.6L58 17l-.9 8.3L62 32l-4.9 6.7L58 47l-7.6 3.4L47 58l-8.3-.9L32 62l-6.7-4.9L17 58l-3.4-7.6L6 47l.9-8.3L2 32l4.9-6.7L6 17l7.6-3.4L17 6l8.3.9z',
};

interface BadgeArtwork {
  outline: string;
  /** An SVG stroke path on a 24 × 24 grid. */
  glyph: string;
}

export const BADGE_ARTWORK: Record<AchievementId, BadgeArtwork> = {
  first_session: { outline: OUTLINES.disc, glyph: 'M4 13l5.5 5.5L20 6.5' },
  first_week: {
    outline: OUTLINES.disc,
    glyph: 'M2 5h20v16H2zM2 10h20M7 2v5M17 2v5M6 14v3M10 14v3M14 14v3M18 14v3',
  },
  block_foundation: {
    outline: OUTLINES.shield,
    glyph: 'M2 3h20v16H2zM2 8.3h20M2 13.7h20M12 3v5.3M7.5 8.3v5.4M16.5 8.3v5.4M12 13.7V19',
  },
  block_build: { outline: OUTLINES.shield, glyph: 'M3 19v-6h6V7.5h6V2h6v17zM9 13v6M15 7.5V19' },
  block_peak: {
    outline: OUTLINES.shield,
    glyph: 'M2 19 12 1l10 18zM7.5 9.5l2.5 3 2-2.5 2 2.5 2.5-3',
  },
  block_race_prep: {
    outline: OUTLINES.shield,
    glyph: 'M12 5a8.5 8.5 0 1 0 0 17 8.5 8.5 0 0 0 0-17zM9 1h6M12 1v4M12 13.5l3-3.5M18.5 7l2-2',
  },
  sessions_10: {
    outline: OUTLINES.hexagon,
    glyph: 'M3 8l4-3v14M13 9a4 4 0 0 1 8 0v6a4 4 0 0 1-8 0z',
  },
  sessions_25: {
    outline: OUTLINES.hexagon,
    glyph:
      'M2 8.5C2 4 10 3.5 10 9c0 3-8 7-8 10h8M21.5 5H15l-.7 6.5C18 9 22 11 22 14.5c0 5-6.5 5.8-8 2.5',
  },
  sessions_48: {
    outline: OUTLINES.rosette,
    glyph:
      'M8.5 19V5L1 15h10M18.5 5a3.2 3.2 0 1 0 0 6.4 3.2 3.2 0 0 0 0-6.4zM18.5 11.4a3.8 3.8 0 1 0 0 7.6 3.8 3.8 0 0 0 0-7.6z',
  },
  first_race: { outline: OUTLINES.octagon, glyph: 'M5 22V2M5 4h16l-4 5 4 5H5' },
  personal_best: {
    outline: OUTLINES.octagon,
    glyph: 'M6 16h12M6 11v10M18 11v10M2 13.5v5M22 13.5v5M12 11V2M8.5 5.5 12 2l3.5 3.5',
  },
};
