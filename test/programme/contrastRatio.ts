function readLinearChannel(hexColour: string, offset: number): number {
  const channel = parseInt(hexColour.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(hexColour: string): number {
  return (
    0.2126 * readLinearChannel(hexColour, 1) +
    0.7152 * readLinearChannel(hexColour, 3) +
    0.0722 * readLinearChannel(hexColour, 5)
  );
}

/** Returns the WCAG 2 contrast ratio of two `#rrggbb` colours. */
export function calculateContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
