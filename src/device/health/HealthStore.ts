import type { Workout } from '@/rules/workout';

/** `denied` includes a permission that has not been requested yet. */
export type HealthPermission = 'granted' | 'denied' | 'notInstalled' | 'unsupported';

export interface WorkoutReference {
  syncId: string;
  /** Null if no write was confirmed, in which case the workout is looked up by `syncId`. */
  sampleId: string | null;
}

/** Write-only access to the workouts of the platform's health store. */
export interface HealthStore {
  /** The name that the athlete knows the store by. */
  readonly name: string;
  /** False on a platform that has no health store on any device. */
  readonly isPlatformSupported: boolean;
  getPermission(): Promise<HealthPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<HealthPermission>;
  /** Opens the store's own app, or the page that installs it. */
  openSettings(): Promise<void>;
  /** Resolves to the id of the new sample. */
  saveWorkout(workout: Workout): Promise<string>;
  /** May reject if no such workout exists. */
  deleteWorkout(reference: WorkoutReference): Promise<void>;
}
