import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectCyclePosition } from '@/store/selectors/progress';

import { ProgrammeList } from './ProgrammeList';

export function ProgrammeScreen(): ReactNode {
  const { week } = useAppSelector(selectCyclePosition);
  // The tab stays mounted, so the key makes the list open at the current week when that changes.
  return <ProgrammeList key={week} currentWeek={week} />;
}
