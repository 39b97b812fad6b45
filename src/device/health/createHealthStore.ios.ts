import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { Workout } from '@/rules/workout';

import type { HealthPermission, HealthStore, WorkoutReference } from './HealthStore';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEALTH_APP_URL = 'x-apple-health://';

// Unlike most HealthKit metadata keys, these two have their constant's full name as their value.
const SYNC_ID_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

/** The library creates native objects as it loads, which must not slow or crash every launch. */
function loadHealthKit(): typeof HealthKit {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@kingstinct/react-native-healthkit');
}

async function getPermission(): Promise<HealthPermission> {
  const { isHealthDataAvailable, authorizationStatusFor, AuthorizationStatus } = loadHealthKit();
  if (!isHealthDataAvailable()) return 'unsupported';
  const status = authorizationStatusFor(WORKOUT_TYPE);
  return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

async function requestPermission(): Promise<HealthPermission> {
  const { isHealthDataAvailable, requestAuthorization } = loadHealthKit();
  // The result reports only that the prompt finished, not what the user chose.
  if (isHealthDataAvailable()) await requestAuthorization({ toShare: [WORKOUT_TYPE] });
  return getPermission();
}

async function saveWorkout({ syncId, start, end }: Workout): Promise<string> {
  const { saveWorkoutSample, WorkoutActivityType } = loadHealthKit();
  const sample = await saveWorkoutSample(
    WorkoutActivityType.functionalStrengthTraining,
    [],
    start,
    end,
    undefined,
    { [SYNC_ID_KEY]: syncId, [SYNC_VERSION_KEY]: 1 },
  );
  return sample.uuid;
}

async function deleteWorkout({ syncId, sampleId }: WorkoutReference): Promise<void> {
  const filter =
    sampleId === null
      ? { metadata: { withMetadataKey: SYNC_ID_KEY, value: syncId } }
      : { uuid: sampleId };
  await loadHealthKit().deleteObjects(WORKOUT_TYPE, filter);
}

export function createHealthStore(): HealthStore {
  return {
    name: 'Apple Health',
    isPlatformSupported: true,
    getPermission,
    requestPermission,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
    saveWorkout,
    deleteWorkout,
  };
}
