import { Linking } from 'react-native';

import { SAMPLE_WORKOUT } from '@test/support/sampleWorkout';

import { createHealthStore } from './createHealthStore';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const AUTHORIZATION_STATUS = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };
const FUNCTIONAL_STRENGTH_TRAINING = 20;

const mockNativeModule = {
  isHealthDataAvailable: jest.fn(),
  authorizationStatusFor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
  deleteObjects: jest.fn(),
};

// Only the native objects are mocked, so the library's own JavaScript runs. It binds every
// native method as it loads, hence the proxy.
const mockCreateHybridObject = jest.fn(
  () =>
    new Proxy(mockNativeModule, { get: (target, name) => Reflect.get(target, name) ?? jest.fn() }),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: mockCreateHybridObject },
}));

const store = createHealthStore();

beforeEach(() => {
  jest.clearAllMocks();
  mockNativeModule.isHealthDataAvailable.mockReturnValue(true);
  mockNativeModule.authorizationStatusFor.mockReturnValue(AUTHORIZATION_STATUS.sharingAuthorized);
  mockNativeModule.requestAuthorization.mockResolvedValue(true);
});

describe('the Apple Health adapter', () => {
  it('requests only permission to write workouts', async () => {
    expect(await store.requestPermission()).toBe('granted');
    expect(mockNativeModule.requestAuthorization.mock.calls).toEqual([
      [{ toShare: [WORKOUT_TYPE] }],
    ]);
  });

  it.each(['sharingDenied', 'notDetermined'] as const)(
    'reports %s as denied, although the request resolves true',
    async (status) => {
      mockNativeModule.authorizationStatusFor.mockReturnValue(AUTHORIZATION_STATUS[status]);

      expect(await store.requestPermission()).toBe('denied');
    },
  );

  it('detects a revocation without prompting', async () => {
    mockNativeModule.authorizationStatusFor.mockReturnValue(AUTHORIZATION_STATUS.sharingDenied);

    expect(await store.getPermission()).toBe('denied');
    expect(mockNativeModule.authorizationStatusFor).toHaveBeenCalledWith(WORKOUT_TYPE);
    expect(mockNativeModule.requestAuthorization).not.toHaveBeenCalled();
  });

  it('does not prompt on a device without health data', async () => {
    mockNativeModule.isHealthDataAvailable.mockReturnValue(false);

    expect(await store.requestPermission()).toBe('unsupported');
    expect(mockNativeModule.requestAuthorization).not.toHaveBeenCalled();
  });

  it('saves a functional strength workout and returns its uuid', async () => {
    mockNativeModule.saveWorkoutSample.mockResolvedValue({ uuid: 'uuid-1' });

    expect(await store.saveWorkout(SAMPLE_WORKOUT)).toBe('uuid-1');
    expect(mockNativeModule.saveWorkoutSample).toHaveBeenCalledWith(
      FUNCTIONAL_STRENGTH_TRAINING,
      [],
      SAMPLE_WORKOUT.start,
      SAMPLE_WORKOUT.end,
      undefined,
      { HKMetadataKeySyncIdentifier: 'plan/1/1/1', HKMetadataKeySyncVersion: 1 },
    );
  });

  it('rejects when the write fails', async () => {
    mockNativeModule.saveWorkoutSample.mockRejectedValue(new Error('Not authorized'));

    await expect(store.saveWorkout(SAMPLE_WORKOUT)).rejects.toThrow('Not authorized');
  });

  it('deletes a confirmed workout by its uuid', async () => {
    await store.deleteWorkout({ syncId: 'plan/1/1/1', sampleId: 'uuid-1' });

    expect(mockNativeModule.deleteObjects).toHaveBeenCalledWith(WORKOUT_TYPE, { uuid: 'uuid-1' });
  });

  it('deletes an unconfirmed workout by its sync identifier', async () => {
    await store.deleteWorkout({ syncId: 'plan/1/1/1', sampleId: null });

    expect(mockNativeModule.deleteObjects).toHaveBeenCalledWith(WORKOUT_TYPE, {
      metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'plan/1/1/1' },
    });
  });

  it('opens the Health app', async () => {
    await store.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });

  it('loads the library on first use, and rejects if its native objects are missing', async () => {
    jest.resetModules();
    mockCreateHybridObject.mockImplementationOnce(() => {
      throw new Error('CoreModule is not registered.');
    });

    await expect(createHealthStore().getPermission()).rejects.toThrow('not registered');
  });
});
