import { calculateContrastRatio } from '@test/programme/contrastRatio';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_scheme, palette) => {
  it.each(['ink', 'secondary', 'quiet', 'warning', 'danger'] as const)(
    'gives %s text a contrast of 4.5 on the page, a card and a field',
    (token) => {
      const ratios = [palette.page, palette.card, palette.field].map((background) =>
        calculateContrastRatio(palette[token], background),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives the outline of a control a contrast of 3 on a card', () => {
    expect(calculateContrastRatio(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
