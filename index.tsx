import { registerRootComponent } from 'expo';
import { ctx as routes } from 'expo-router/_ctx';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

function ProductionApp(): ReactNode {
  return <App services={services} routes={routes} />;
}

void preventAutoHideAsync();
registerRootComponent(ProductionApp);
