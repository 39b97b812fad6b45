import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Sledline',
  slug: 'sledline',
  scheme: 'sledline',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'en-GB', favicon: './assets/favicon.png' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
