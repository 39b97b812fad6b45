import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { formatRunPace } from '@/rules/session/exerciseText';
import { selectRacePaceSecPerKm } from '@/store/selectors/races';
import type { RunPace } from '@/types/programme';

import { useSessionContext } from '../SessionContext';

interface Props {
  runPace: RunPace;
}

export function GoalPace({ runPace }: Props): ReactNode {
  const { template, block } = useSessionContext();
  const { accent } = useBlockColours(block);
  const racePaceSecPerKm = useAppSelector((state) => selectRacePaceSecPerKm(state, template.tier));
  if (racePaceSecPerKm === null) return null;

  return (
    <Text variant="captionStrong" colour={accent}>
      About {formatRunPace(runPace, racePaceSecPerKm)}
    </Text>
  );
}
