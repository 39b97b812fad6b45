import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from '../package.json';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    name: 'Sledline',
    slug: 'sledline-dev',
    scheme: 'sledline-dev',
    version,
    userInterfaceStyle: 'automatic',
    web: {
      output: 'single',
      lang: 'en-GB',
      // Expo resolves a relative favicon against the working directory, not this project root.
      favicon: path.resolve(projectRoot, '../assets/favicon.png'),
    },
  };
}
