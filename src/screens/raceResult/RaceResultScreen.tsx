import { type ReactNode, useEffect, useState } from 'react';

import { navigateBack } from '@/hooks/navigateBack';
import { useRaceParam } from '@/hooks/useRaceParams';

import { RaceReport } from './RaceReport';
import { NotFoundScreen } from '../error/NotFoundScreen';

export function RaceResultScreen(): ReactNode {
  const race = useRaceParam();
  const [existedOnOpening] = useState(race !== undefined);
  const isDeleted = existedOnOpening && race === undefined;

  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  if (isDeleted) return null;
  return race ? <RaceReport race={race} /> : <NotFoundScreen />;
}
