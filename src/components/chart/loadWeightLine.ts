import { loadSkia } from './loadSkia';
import type * as WeightLineExports from './WeightLine';

export async function loadWeightLine(): Promise<typeof WeightLineExports> {
  await loadSkia();
  // `import()` would split off a second chunk, and a static import would run before Skia is ready.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./WeightLine');
}
