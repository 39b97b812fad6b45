import { createContext, use } from 'react';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/theme/palettes';
import type { Block } from '@/types/programme';

export interface BlockColours {
  /** A background for white text. */
  solid: string;
  /** Text, lines and fills on the page, a card or `tint`. */
  accent: string;
  tint: string;
}

export const IsDarkSchemeContext = createContext(false);

/** For drawing code. Views and text take the same tokens as classes. */
export function usePalette(): Palette {
  return use(IsDarkSchemeContext) ? DARK_PALETTE : LIGHT_PALETTE;
}

export function useBlockColours(block: Block): BlockColours {
  return use(IsDarkSchemeContext)
    ? { solid: block.colour, accent: block.darkColour, tint: block.darkTint }
    : { solid: block.colour, accent: block.colour, tint: block.tint };
}
