import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAppSelector } from '@/hooks/store';
import { selectHasPlan } from '@/store/selectors/stored';

interface Props {
  /** Runs before navigating. */
  onLeave?: () => Promise<void>;
}

/** Leads to Today, or to onboarding while there is no plan and Today cannot be opened. */
export function HomeButton({ onLeave }: Props): ReactNode {
  const hasPlan = useAppSelector(selectHasPlan);

  async function navigateHome(): Promise<void> {
    await onLeave?.();
    if (router.canDismiss()) router.dismissAll();
    router.replace(hasPlan ? '/' : '/onboarding');
  }

  return <Button label={hasPlan ? 'Go to Today' : 'Set up my plan'} onPress={navigateHome} />;
}
