import Feather from '@expo/vector-icons/Feather';
import display from '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2';
import regular from '@fontsource/hanken-grotesk/files/hanken-grotesk-latin-500-normal.woff2';
import strong from '@fontsource/hanken-grotesk/files/hanken-grotesk-latin-700-normal.woff2';
import mono from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-700-normal.woff2';

import { FONT_FAMILIES } from './fontFamilies';

/** The same typefaces as on a phone, in a format that is a fifth of the size. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: display,
  [FONT_FAMILIES.regular]: regular,
  [FONT_FAMILIES.strong]: strong,
  [FONT_FAMILIES.mono]: mono,
  ...Feather.font,
};
