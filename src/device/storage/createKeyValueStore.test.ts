import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from './createKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const KEY = 'sledline/plan';
const IOS_INLINE_VALUE_THRESHOLD = 1024;

/** iOS names the file that it could not read in `error.key`. */
async function createStoreAfterFailedRead(errorKey: string) {
  const storage = createKeyValueStore();
  const error = Object.assign(new Error('Failed to read storage file.'), { key: errorKey });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(error);
  await expect(storage.getItem(KEY)).rejects.toBe(error);
  return storage;
}

beforeEach(() => AsyncStorage.clear());

describe('createKeyValueStore', () => {
  it('reads back the text that it wrote', async () => {
    await createKeyValueStore().setItem(KEY, '{"note":" a "}');

    expect(await createKeyValueStore().getItem(KEY)).toBe('{"note":" a "}');
  });

  it('pads a short value so that iOS keeps it in its own file', async () => {
    await createKeyValueStore().setItem(KEY, '{}');

    expect(await AsyncStorage.getItem(KEY)).toHaveLength(IOS_INLINE_VALUE_THRESHOLD + 1);
  });

  it('does not report a key as absent after failing to read its file', async () => {
    const storage = await createStoreAfterFailedRead(KEY);

    await expect(storage.getItem(KEY)).rejects.toThrow('could not be read');
  });

  it('reports such a key as absent once it is removed', async () => {
    const storage = await createStoreAfterFailedRead(KEY);

    await storage.removeItem(KEY);

    expect(await storage.getItem(KEY)).toBeNull();
  });

  it('reports a key as absent after a failure that concerned another file', async () => {
    const storage = await createStoreAfterFailedRead('manifest.json');

    expect(await storage.getItem(KEY)).toBeNull();
  });
});
