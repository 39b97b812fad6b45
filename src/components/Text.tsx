import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  hero: 'font-display text-hero',
  display: 'font-display text-display',
  title: 'font-display text-title',
  heading: 'font-display text-heading',
  lead: 'font-strong text-lead',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  label: 'font-strong text-label uppercase tracking-[1.3px]',
  tag: 'font-strong text-label',
  figureHero: 'font-mono text-hero',
  figureLarge: 'font-mono text-title',
  figureMedium: 'font-mono text-lead',
  figure: 'font-mono text-body',
  figureSmall: 'font-mono text-caption',
} as const;

const TONE_CLASSES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  quiet: 'text-quiet',
  inverse: 'text-inverse',
  white: 'text-white',
  warning: 'text-warning',
  danger: 'text-danger',
} as const;

type TextVariant = keyof typeof VARIANT_CLASSES;
type TextTone = keyof typeof TONE_CLASSES;

/** Text that is already large grows less with the system's text size, as the platforms' titles do. */
const LARGE_VARIANTS: readonly TextVariant[] = [
  'hero',
  'display',
  'title',
  'figureHero',
  'figureLarge',
];
const LARGE_TEXT_MAX_SCALE = 1.3;

interface Props extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  tone?: TextTone;
  /** A block colour, which replaces `tone`. */
  colour?: string;
  headingLevel?: 1 | 2 | 3;
  /** A size in pixels that ignores the system's text size, for text that is part of a drawing. */
  fixedSize?: number;
}

function getTextStyle(
  colour: string | undefined,
  fixedSize: number | undefined,
): TextStyle | undefined {
  const colourStyle = colour === undefined ? undefined : { color: colour };
  if (fixedSize === undefined) return colourStyle;
  return { ...colourStyle, fontSize: fixedSize, lineHeight: Math.round(fixedSize * 1.25) };
}

export function Text({
  variant = 'body',
  tone = 'ink',
  colour,
  headingLevel,
  fixedSize,
  className,
  ...textProps
}: Props): ReactNode {
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={getTextStyle(colour, fixedSize)}
      allowFontScaling={fixedSize === undefined}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LARGE_TEXT_MAX_SCALE : undefined}
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...textProps}
    />
  );
}
