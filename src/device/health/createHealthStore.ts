import type { HealthStore } from './HealthStore';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new Error('This platform has no health store.'));
}

/** The implementation for platforms without a health store. */
export function createHealthStore(): HealthStore {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    saveWorkout: rejectAsUnsupported,
    deleteWorkout: rejectAsUnsupported,
  };
}
