import { createId } from '../createId';

const MUTEX_LOCK_NAME = 'sledline/storage';
const SYNC_TIMEOUT_MS = 2000;

/** Set and removed at once, only to send a `storage` event. Also the prefix of every marker. */
export const MARKER_KEY = 'sledline/marker';

async function listHeldMarkers(): Promise<string[]> {
  const { held = [] } = await navigator.locks.query();
  return held.flatMap(({ name }) => (name?.startsWith(MARKER_KEY) ? [name] : []));
}

/** Resolves to the function that releases the lock. */
function acquireLock(name: string): Promise<() => void> {
  return new Promise((resolve) => {
    void navigator.locks.request(name, () => new Promise<void>((release) => resolve(release)));
  });
}

/**
 * Serialises the use of `localStorage` between tabs. A Web Lock alone does not: each tab reads its
 * own copy, and can be granted the lock before the previous holder's writes reach that copy.
 *
 * A writer therefore sends a unique marker through `localStorage` after its writes, and holds a
 * lock of that name. The next tab waits until it has received every marker that is held.
 */
export class TabMutex {
  /** Null until the first task, whose copy of `localStorage` is newly loaded. */
  private receivedMarkers: Set<string> | null = null;
  private hasWritten = false;
  private onMarkerReceived?: () => void;
  private releaseMarker?: () => void;

  constructor() {
    window.addEventListener('storage', ({ key, newValue }) => {
      if (key !== MARKER_KEY || newValue === null) return;
      this.receivedMarkers?.add(newValue);
      this.onMarkerReceived?.();
    });
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return navigator.locks.request(MUTEX_LOCK_NAME, async () => {
      await this.waitForMarkers(await listHeldMarkers());
      this.hasWritten = false;
      try {
        return await task();
      } finally {
        if (this.hasWritten) await this.sendMarker();
      }
    });
  }

  recordWrite(): void {
    this.hasWritten = true;
  }

  private async waitForMarkers(markers: readonly string[]): Promise<void> {
    const receivedMarkers = this.receivedMarkers ?? new Set(markers);
    await new Promise<void>((resolve) => {
      const timeout = setTimeout(resolve, SYNC_TIMEOUT_MS);
      this.onMarkerReceived = () => {
        if (markers.some((marker) => !receivedMarkers.has(marker))) return;
        clearTimeout(timeout);
        resolve();
      };
      this.onMarkerReceived();
    });
    this.receivedMarkers = new Set(markers);
  }

  private async sendMarker(): Promise<void> {
    const marker = `${MARKER_KEY}/${createId()}`;
    this.receivedMarkers?.add(marker);
    this.releaseMarker?.();
    this.releaseMarker = await acquireLock(marker);
    try {
      localStorage.setItem(MARKER_KEY, marker);
      localStorage.removeItem(MARKER_KEY);
    } catch {
      // Storage is full, so other tabs wait for SYNC_TIMEOUT_MS instead.
    }
  }
}
