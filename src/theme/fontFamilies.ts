/** One family per weight, because Android registers runtime-loaded fonts as regular only. */
export const FONT_FAMILIES = {
  display: 'Fraunces_600SemiBold',
  regular: 'HankenGrotesk_500Medium',
  strong: 'HankenGrotesk_700Bold',
  mono: 'JetBrainsMono_700Bold',
} as const;
