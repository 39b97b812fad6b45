import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
export const localDateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A calendar date in the athlete's time zone, as `YYYY-MM-DD`. It sorts correctly as text. */
export type LocalDate = v.InferOutput<typeof localDateSchema>;

/** An instant, as returned by `Date#toISOString`. It sorts correctly as text. */
export type Timestamp = v.InferOutput<typeof timestampSchema>;

/** The outcome of parsing typed text. `message` is shown to the athlete beside the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };
