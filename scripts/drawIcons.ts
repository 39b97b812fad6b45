import { chromium } from '@playwright/test';

import { BLOCKS } from '@/data/blocks';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

import { getLaunchOptions } from './browserOptions';

interface MarkColours {
  frame: string;
  /** One colour per weight plate, from the bottom of the stack. */
  plates: string[];
}

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  colours: MarkColours;
  background?: { colour: string; cornerRadius: number };
}

const ON_DARK: MarkColours = {
  frame: DARK_PALETTE.ink,
  plates: BLOCKS.map((block) => block.darkColour),
};
const ON_LIGHT: MarkColours = {
  frame: LIGHT_PALETTE.ink,
  plates: BLOCKS.map((block) => block.colour),
};
const SILHOUETTE: MarkColours = {
  frame: LIGHT_PALETTE.white,
  plates: BLOCKS.map(() => LIGHT_PALETTE.white),
};

/** Keeps the mark inside the circle of 66/108 that no Android launcher mask crops. */
const ADAPTIVE_MARK_SCALE = 0.44;

const ICON_SPECS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.68,
    colours: ON_DARK,
    background: { colour: LIGHT_PALETTE.panel, cornerRadius: 0 },
  },
  {
    fileName: 'favicon.png',
    sizePx: 96,
    markScale: 0.76,
    colours: ON_DARK,
    background: { colour: LIGHT_PALETTE.panel, cornerRadius: 22 },
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, colours: ON_DARK },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    colours: SILHOUETTE,
  },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, colours: SILHOUETTE },
  { fileName: 'splash-light.png', sizePx: 1024, markScale: 0.66, colours: ON_LIGHT },
  { fileName: 'splash-dark.png', sizePx: 1024, markScale: 0.66, colours: ON_DARK },
];

/** A sled that carries one plate per block, on a 100 × 100 grid. */
function drawMark({ frame, plates }: MarkColours): string {
  const plateShapes = plates.map((colour, index) => {
    const width = 56 - index * 9;
    return `<rect x="${55 - width / 2}" y="${63 - index * 15}" width="${width}" height="11.5" rx="4.5" fill="${colour}"/>`;
  });
  return `${plateShapes.join('')}
    <path d="M4.5 83H80q12 0 15.5-13M17.5 83V17" fill="none" stroke="${frame}" stroke-width="9" stroke-linecap="round"/>`;
}

function drawIcon({ sizePx, markScale, colours, background }: IconSpec): string {
  const backgroundShape = background
    ? `<rect width="100" height="100" rx="${background.cornerRadius}" fill="${background.colour}"/>`
    : '';
  const offset = 50 * (1 - markScale);
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${backgroundShape}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${drawMark(colours)}</g></svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const spec of ICON_SPECS) {
    await page.setContent(drawIcon(spec));
    await page.locator('svg').screenshot({ path: `assets/${spec.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
