import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

function isWebGlAvailable(): boolean {
  return document.createElement('canvas').getContext('webgl2') !== null;
}

export async function loadSkia(): Promise<void> {
  if (!isWebGlAvailable()) throw new Error('Skia needs WebGL 2, which is not available.');

  // `LoadSkiaWeb` caches a failure permanently, so the download, which can be retried, comes first.
  const { uri } = Asset.fromModule(canvasKitAsset);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Fetching ${uri} failed with status ${response.status}.`);
  const wasm = new Blob([await response.blob()], { type: 'application/wasm' });
  const wasmUrl = URL.createObjectURL(wasm);
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  URL.revokeObjectURL(wasmUrl);
}
