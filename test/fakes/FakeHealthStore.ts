import type { HealthPermission, HealthStore, Workout } from '@/device/health/HealthStore';

import { Emitter } from './Emitter';

export class FakeHealthStore implements HealthStore {
  readonly changes = new Emitter();
  permission: HealthPermission = 'granted';
  workouts: (Workout & { sampleId: string })[] = [];
  private writeCount = 0;

  async getPermission(): Promise<HealthPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<HealthPermission> {
    return this.permission;
  }

  async saveWorkout(workout: Workout): Promise<string> {
    this.writeCount += 1;
    const sampleId = `sample-${this.writeCount}`;
    this.workouts = [...this.workouts, { ...workout, sampleId }];
    this.changes.emit();
    return sampleId;
  }

  async deleteWorkout(sampleId: string): Promise<void> {
    this.workouts = this.workouts.filter((workout) => workout.sampleId !== sampleId);
    this.changes.emit();
  }
}
