import * as v from 'valibot';

import { type ReadFailureReason, ValueTooLargeError } from './errors';
import type { StoredItemName } from './keys';

export const CURRENT_FORMAT_VERSION = 1;

/** Android accepts a larger value, but then cannot read it through its 2 MiB cursor window. */
export const MAX_VALUE_BYTES = 2_000_000;

export type DecodeResult<Data> =
  { ok: true; data: Data } | { ok: false; reason: ReadFailureReason };

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
    data: v.optional(v.unknown()),
  }),
);

/** @throws {ValueTooLargeError} if the encoded value exceeds `MAX_VALUE_BYTES`. */
export function encodeEnvelope(name: StoredItemName, data: unknown): string {
  const text = JSON.stringify({ schemaVersion: CURRENT_FORMAT_VERSION, data });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) throw new ValueTooLargeError(name, byteCount);
  return text;
}

export function decodeEnvelope<Data>(
  text: string,
  dataSchema: v.GenericSchema<unknown, Data>,
): DecodeResult<Data> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { ok: false, reason: 'corrupt' };
  if (envelope.output.schemaVersion > CURRENT_FORMAT_VERSION) {
    return { ok: false, reason: 'newerVersion' };
  }

  const data = v.safeParse(dataSchema, envelope.output.data, { abortEarly: true });
  return data.success ? { ok: true, data: data.output } : { ok: false, reason: 'corrupt' };
}
