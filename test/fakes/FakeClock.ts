import type { Clock } from '@/device/services';

import { Emitter } from './Emitter';

/** A clock that runs at the speed of the system's, from a time that can be moved. */
export class FakeClock implements Clock {
  private readonly resumes = new Emitter();
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  subscribeToResume = this.resumes.subscribe;

  /** Simulates the app returning to the foreground at `time`. */
  resumeAt(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
    this.resumes.emit();
  }
}
