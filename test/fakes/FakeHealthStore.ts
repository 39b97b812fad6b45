import type { HealthPermission, HealthStore, WorkoutReference } from '@/device/health/HealthStore';
import type { Workout } from '@/rules/workout';

import { Emitter } from './Emitter';

/** Never deduplicates, so that a duplicate write by the app shows as two workouts. */
export class FakeHealthStore implements HealthStore {
  readonly name = 'Health Connect';
  readonly isPlatformSupported = true;
  readonly changes = new Emitter();
  permission: HealthPermission = 'granted';
  /** Makes `saveWorkout` and `deleteWorkout` reject. */
  shouldFail = false;
  workouts: (Workout & { sampleId: string })[] = [];
  openSettingsCount = 0;
  private sampleCount = 0;

  setBehaviour(behaviour: { permission?: HealthPermission; shouldFail?: boolean }): void {
    Object.assign(this, behaviour);
    this.changes.emit();
  }

  async getPermission(): Promise<HealthPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<HealthPermission> {
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    this.changes.emit();
  }

  async saveWorkout(workout: Workout): Promise<string> {
    this.assertWritable();
    this.sampleCount += 1;
    const sampleId = `sample-${this.sampleCount}`;
    this.workouts = [...this.workouts, { ...workout, sampleId }];
    this.changes.emit();
    return sampleId;
  }

  async deleteWorkout({ syncId, sampleId }: WorkoutReference): Promise<void> {
    this.assertWritable();
    this.workouts = this.workouts.filter((workout) =>
      sampleId === null ? workout.syncId !== syncId : workout.sampleId !== sampleId,
    );
    this.changes.emit();
  }

  private assertWritable(): void {
    if (this.permission !== 'granted') throw new Error(`permission is ${this.permission}.`);
    if (this.shouldFail) throw new Error('shouldFail is set on FakeHealthStore.');
  }
}
