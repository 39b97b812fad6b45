import { LazyResource } from './LazyResource';

describe('LazyResource', () => {
  it('loads once for concurrent and later callers', async () => {
    const loadValue = jest.fn().mockResolvedValue('module');
    const resource = new LazyResource(loadValue);

    await Promise.all([resource.load(), resource.load()]);
    await resource.load();

    expect(loadValue).toHaveBeenCalledTimes(1);
    expect(resource.value).toBe('module');
  });

  it('retries after a failure', async () => {
    const loadValue = jest
      .fn()
      .mockRejectedValueOnce(new Error('Offline'))
      .mockResolvedValue('module');
    const resource = new LazyResource(loadValue);

    await expect(resource.load()).rejects.toThrow('Offline');
    await expect(resource.load()).resolves.toBe('module');
  });
});
