import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { SAMPLE_WORKOUT } from '@test/support/sampleWorkout';

import { createHealthStore } from './createHealthStore';

jest.mock('react-native-health-connect');

const SDK_STATUS = { unavailable: 1, providerUpdateRequired: 2, available: 3 };
const STRENGTH_TRAINING = 70;
const MANUAL_ENTRY = 3;
const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' } as const;

const library = jest.mocked(HealthConnect);
const store = createHealthStore();

beforeEach(() => {
  jest.clearAllMocks();
  library.getSdkStatus.mockResolvedValue(SDK_STATUS.available);
  library.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE]);
  library.requestPermission.mockResolvedValue([WRITE_EXERCISE]);
  library.insertRecords.mockResolvedValue(['record-1']);
});

describe('the Health Connect adapter', () => {
  it('requests only permission to write exercise sessions', async () => {
    expect(await store.requestPermission()).toBe('granted');
    expect(library.requestPermission.mock.calls).toEqual([[[WRITE_EXERCISE]]]);
  });

  it('reports a refusal', async () => {
    library.requestPermission.mockResolvedValue([]);

    expect(await store.requestPermission()).toBe('denied');
  });

  it('detects a revocation without prompting, whatever else is granted', async () => {
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'ExerciseSession' },
      { accessType: 'write', recordType: 'Steps' },
    ]);

    expect(await store.getPermission()).toBe('denied');
    expect(library.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['providerUpdateRequired', 'notInstalled'],
    ['unavailable', 'unsupported'],
  ] as const)('reports status %s as %s, without creating a client', async (status, expected) => {
    library.getSdkStatus.mockResolvedValue(SDK_STATUS[status]);

    expect(await store.requestPermission()).toBe(expected);
    expect(library.initialize).not.toHaveBeenCalled();
  });

  it.each([
    ['getGrantedPermissions', () => store.getPermission()],
    ['requestPermission', () => store.requestPermission()],
    ['insertRecords', () => store.saveWorkout(SAMPLE_WORKOUT)],
    ['deleteRecordsByUuids', () => store.deleteWorkout({ syncId: 'id', sampleId: null })],
  ] as const)(
    'does not call %s unless the client initialises',
    async (functionName, callAdapter) => {
      library.initialize.mockRejectedValueOnce(new Error('Service not available'));

      await expect(callAdapter()).rejects.toThrow('Service not available');
      expect(library[functionName]).not.toHaveBeenCalled();
    },
  );

  it('inserts a strength session and returns its record id', async () => {
    expect(await store.saveWorkout(SAMPLE_WORKOUT)).toBe('record-1');
    expect(library.insertRecords).toHaveBeenCalledWith([
      {
        recordType: 'ExerciseSession',
        exerciseType: STRENGTH_TRAINING,
        startTime: '2027-01-11T08:05:00.000Z',
        endTime: '2027-01-11T09:00:00.000Z',
        metadata: { clientRecordId: 'plan/1/1/1', recordingMethod: MANUAL_ENTRY },
      },
    ]);
  });

  it('rejects when the insert returns no id', async () => {
    library.insertRecords.mockResolvedValue([]);

    await expect(store.saveWorkout(SAMPLE_WORKOUT)).rejects.toThrow('returned no id');
  });

  it('deletes a confirmed workout by its record id', async () => {
    await store.deleteWorkout({ syncId: 'plan/1/1/1', sampleId: 'record-1' });

    expect(library.deleteRecordsByUuids).toHaveBeenCalledWith('ExerciseSession', ['record-1'], []);
  });

  it('deletes an unconfirmed workout by its client record id', async () => {
    await store.deleteWorkout({ syncId: 'plan/1/1/1', sampleId: null });

    expect(library.deleteRecordsByUuids).toHaveBeenCalledWith(
      'ExerciseSession',
      [],
      ['plan/1/1/1'],
    );
  });

  it('opens Health Connect when it is installed', async () => {
    await store.openSettings();

    expect(library.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the store listing when Health Connect is missing', async () => {
    library.getSdkStatus.mockResolvedValue(SDK_STATUS.providerUpdateRequired);

    await store.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});
