import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { Services } from '@/device/services';

import { AppProviders } from './AppProviders';

interface Props {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function App({ services, routes }: Props): ReactNode {
  return (
    <AppProviders services={services}>
      <View className="flex-1 items-center bg-field">
        <View className="w-full max-w-[480px] flex-1 bg-page">
          <ExpoRoot context={routes} />
        </View>
      </View>
    </AppProviders>
  );
}
