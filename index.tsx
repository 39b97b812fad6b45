import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ctx as routes } from 'expo-router/_ctx';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import { FONT_ASSETS } from '@/theme/fontAssets';

const services = createDeviceServices();

function ProductionApp(): ReactNode {
  return <App services={services} routes={routes} />;
}

void preventAutoHideAsync();
// Lets the fonts load while the router starts. RootLayout awaits the result, and handles a failure.
loadFonts(FONT_ASSETS).catch(() => {});
registerRootComponent(ProductionApp);
