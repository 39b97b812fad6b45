import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();
const routes = require.context('../app', true, /\.tsx$/);

function DevApp(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <View className="flex-1 md:flex-row">
      <App key={launchCount} services={services} routes={routes} />
      <DevPanel services={services} onRelaunch={() => setLaunchCount((count) => count + 1)} />
    </View>
  );
}

registerRootComponent(DevApp);
