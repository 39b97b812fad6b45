import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** Decodes `png` in the browser, and returns the colour of one pixel as `#rrggbb`. */
export async function readPixelColour(page: Page, png: Buffer, point: Point): Promise<string> {
  const channels = await page.evaluate(
    async ({ base64, x, y }) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(image, -Math.floor(x), -Math.floor(y));
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    { base64: png.toString('base64'), ...point },
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Reads the size from the IHDR chunk, which is at a fixed offset. */
export function readPngSize(png: Buffer): { width: number; height: number } {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}
