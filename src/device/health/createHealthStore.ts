import type { HealthStore } from './HealthStore';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new Error('This platform has no health store.'));
}

/** The implementation for platforms without a health store. */
export function createHealthStore(): HealthStore {
  return {
    name: 'the health store',
    isPlatformSupported: false,
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    openSettings: rejectAsUnsupported,
    saveWorkout: rejectAsUnsupported,
    deleteWorkout: rejectAsUnsupported,
  };
}
