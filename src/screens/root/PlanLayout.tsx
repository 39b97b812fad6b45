import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from './useStackOptions';

/** Holds every screen that needs a plan. */
export function PlanLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
