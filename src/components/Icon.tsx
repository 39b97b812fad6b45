import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/useColours';
import type { ColourToken } from '@/theme/palettes';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColourToken;
  /** A block colour, which replaces `tone`. */
  colour?: string;
}

/** Decorative: the control or text around it supplies the accessible name. */
export function Icon({ name, size = 20, tone = 'ink', colour }: Props): ReactNode {
  const palette = usePalette();
  return <Feather name={name} size={size} color={colour ?? palette[tone]} aria-hidden />;
}
