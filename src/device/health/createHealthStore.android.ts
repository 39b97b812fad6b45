import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import type { Workout } from '@/rules/workout';

import type { HealthPermission, HealthStore, WorkoutReference } from './HealthStore';

const RECORD_TYPE = 'ExerciseSession';
const WRITE_PERMISSION: HealthConnect.Permission = { accessType: 'write', recordType: RECORD_TYPE };
const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

type GrantedPermissions = { accessType: string; recordType: string }[];

async function getAvailability(): Promise<'available' | 'notInstalled' | 'unsupported'> {
  switch (await HealthConnect.getSdkStatus()) {
    case HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'notInstalled';
    default:
      return 'unsupported';
  }
}

async function resolvePermission(
  listGrantedPermissions: () => Promise<GrantedPermissions>,
): Promise<HealthPermission> {
  const availability = await getAvailability();
  if (availability !== 'available') return availability;
  await HealthConnect.initialize();
  const canWrite = (await listGrantedPermissions()).some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPE,
  );
  return canWrite ? 'granted' : 'denied';
}

async function openSettings(): Promise<void> {
  if ((await getAvailability()) === 'available') HealthConnect.openHealthConnectSettings();
  else await Linking.openURL(INSTALL_URL);
}

async function saveWorkout({ syncId, start, end }: Workout): Promise<string> {
  await HealthConnect.initialize();
  const [recordId] = await HealthConnect.insertRecords([
    {
      recordType: RECORD_TYPE,
      // Health Connect has no functional strength type.
      exerciseType: HealthConnect.ExerciseType.STRENGTH_TRAINING,
      startTime: start.toISOString(),
      endTime: end.toISOString(),
      metadata: {
        clientRecordId: syncId,
        recordingMethod: HealthConnect.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
    },
  ]);
  if (recordId === undefined) throw new Error(`insertRecords returned no id for syncId ${syncId}.`);
  return recordId;
}

async function deleteWorkout({ syncId, sampleId }: WorkoutReference): Promise<void> {
  await HealthConnect.initialize();
  if (sampleId === null) await HealthConnect.deleteRecordsByUuids(RECORD_TYPE, [], [syncId]);
  else await HealthConnect.deleteRecordsByUuids(RECORD_TYPE, [sampleId], []);
}

export function createHealthStore(): HealthStore {
  return {
    name: 'Health Connect',
    isPlatformSupported: true,
    getPermission: () => resolvePermission(HealthConnect.getGrantedPermissions),
    requestPermission: () =>
      resolvePermission(() => HealthConnect.requestPermission([WRITE_PERMISSION])),
    openSettings,
    saveWorkout,
    deleteWorkout,
  };
}
