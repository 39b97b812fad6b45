import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';

/**
 * What becomes of a write that reports failure. A `cached` write can be read back until the
 * process ends but never reaches the disk, which is how AsyncStorage fails on iOS.
 */
export const FAILED_WRITE_OUTCOMES = ['discarded', 'persisted', 'cached'] as const;

export interface WriteFault {
  outcome: (typeof FAILED_WRITE_OUTCOMES)[number];
  /** The process is killed at this write, so no later write happens. */
  isFatal: boolean;
}

/** The storage of one process. `items` is the disk, which outlives it. */
export class FaultyKeyValueStore extends FakeKeyValueStore {
  /** Each write consumes the first entry. It succeeds if that is null or none is left. */
  faults: (WriteFault | null)[] = [];
  isKilled = false;
  readonly writtenKeys: string[] = [];
  private readonly cachedWrites = new Map<string, string | null>();

  override async getItem(key: string): Promise<string | null> {
    const cachedValue = this.cachedWrites.get(key);
    return cachedValue === undefined ? super.getItem(key) : cachedValue;
  }

  override setItem(key: string, value: string): Promise<void> {
    return this.writeValue(key, value);
  }

  override removeItem(key: string): Promise<void> {
    return this.writeValue(key, null);
  }

  private async writeValue(key: string, value: string | null): Promise<void> {
    if (this.isKilled) throw new Error(`The process was killed before writing ${key}.`);
    const [fault, ...laterFaults] = this.faults;
    this.faults = laterFaults;
    this.writtenKeys.push(key);

    if (!fault || fault.outcome === 'persisted') {
      this.cachedWrites.delete(key);
      await (value === null ? super.removeItem(key) : super.setItem(key, value));
    } else if (fault.outcome === 'cached') {
      this.cachedWrites.set(key, value);
    }
    if (fault) {
      this.isKilled = fault.isFatal;
      throw new Error(`Writing ${key} failed (${fault.outcome}).`);
    }
  }
}

export function createFaultAtWrite(writeIndex: number, fault: WriteFault): (WriteFault | null)[] {
  return [...Array<null>(writeIndex).fill(null), fault];
}
