import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listBundleProblems } from './bundleSources';

const BUNDLE_DIRECTORIES = {
  web: 'dist/_expo/static/js/web',
  ios: 'dist-phone/_expo/static/js/ios',
  android: 'dist-phone/_expo/static/js/android',
};

function readBundleSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(directory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  const sources = readBundleSources(directory);
  const problems = listBundleProblems(sources);
  if (problems.length === 0) {
    console.log(`The ${platform} bundle has ${sources.length} sources, none from dev/ or test/.`);
  } else {
    problems.forEach((problem) => console.error(`The ${platform} bundle ${problem}.`));
    process.exitCode = 1;
  }
}
