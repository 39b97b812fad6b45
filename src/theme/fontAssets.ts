import Feather from '@expo/vector-icons/Feather';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';

import { FONT_FAMILIES } from './fontFamilies';

export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: Fraunces_600SemiBold,
  [FONT_FAMILIES.regular]: HankenGrotesk_500Medium,
  [FONT_FAMILIES.strong]: HankenGrotesk_700Bold,
  [FONT_FAMILIES.mono]: JetBrainsMono_700Bold,
  ...Feather.font,
};
