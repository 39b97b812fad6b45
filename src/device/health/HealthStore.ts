export type HealthPermission = 'granted' | 'denied' | 'notInstalled' | 'unsupported';

export interface Workout {
  completionId: string;
  start: Date;
  end: Date;
  type: 'functionalStrength';
}

export interface HealthStore {
  getPermission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  /** Resolves to the id of the new sample. */
  saveWorkout(workout: Workout): Promise<string>;
  deleteWorkout(sampleId: string): Promise<void>;
}
