import type { StoredItemName } from './keys';

export type ReadFailureReason = 'readFailed' | 'corrupt' | 'newerVersion' | 'missing';

export interface ReadFailure {
  name: StoredItemName;
  reason: ReadFailureReason;
}

export class UnreadableDataError extends Error {
  constructor(readonly failures: ReadFailure[]) {
    super(`Cannot read ${failures.map(({ name, reason }) => `${name} (${reason})`).join(', ')}.`);
  }
}

export class ValueTooLargeError extends Error {
  constructor(
    readonly itemName: StoredItemName,
    byteCount: number,
  ) {
    super(`The value of ${itemName} is ${byteCount} bytes, which exceeds MAX_VALUE_BYTES.`);
  }
}
