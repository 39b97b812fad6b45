import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { KeyboardProvider } from '@/components/keyboard/keyboardController';
import type { Services } from '@/device/services';
import { ClockContext } from '@/hooks/useClock';
import { IsDarkSchemeContext } from '@/hooks/useColours';
import { IsMotionReducedContext, useSystemReducedMotion } from '@/hooks/useMotionDuration';
import { useScaledRem } from '@/hooks/useScaledRem';
import { createAppStore } from '@/store/createAppStore';
import { startEffects } from '@/store/effects/startEffects';

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: Props): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const isDarkScheme = useColorScheme() === 'dark';
  const isMotionReduced = useSystemReducedMotion();

  useScaledRem();
  useEffect(() => store.dispatch(startEffects()), [store]);

  return (
    <StoreProvider store={store}>
      <ClockContext value={services.clock}>
        <IsDarkSchemeContext value={isDarkScheme}>
          <IsMotionReducedContext value={isMotionReduced}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </IsMotionReducedContext>
        </IsDarkSchemeContext>
      </ClockContext>
    </StoreProvider>
  );
}
