import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { useBlockColours } from '@/hooks/useColours';
import type { Block } from '@/types/programme';

interface Props {
  block: Block;
  fraction: number;
}

export function BlockProgressBar({ block, fraction }: Props): ReactNode {
  const { accent, tint } = useBlockColours(block);
  return <ProgressBar fraction={fraction} colour={accent} trackColour={tint} />;
}
