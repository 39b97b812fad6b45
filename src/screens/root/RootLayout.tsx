import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useDeferredPrefetch } from '@/components/deferred/useDeferredPrefetch';
import { useAppSelector } from '@/hooks/store';
import { selectHasPlan, selectLoadStatus } from '@/store/selectors/stored';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { useStackOptions } from './useStackOptions';
import { RecoveryScreen } from '../recovery/RecoveryScreen';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAppSelector(selectLoadStatus);
  const hasPlan = useAppSelector(selectHasPlan);
  const stackOptions = useStackOptions();
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useDeferredPrefetch(isReady);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      {loadStatus === 'unreadable' ? (
        <RecoveryScreen />
      ) : (
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={hasPlan}>
            <Stack.Screen name="(plan)" />
          </Stack.Protected>
          <Stack.Protected guard={!hasPlan}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      )}
    </>
  );
}
