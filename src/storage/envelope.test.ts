import * as v from 'valibot';

import { decodeEnvelope, encodeEnvelope, MAX_VALUE_BYTES } from './envelope';
import { ValueTooLargeError } from './errors';

const numbersSchema = v.array(v.number());
const MAX_TEXT_BYTES = MAX_VALUE_BYTES - encodeEnvelope('plan', '').length;

describe('encodeEnvelope', () => {
  it('wraps the data with the schema version', () => {
    expect(encodeEnvelope('plan', [1])).toBe('{"schemaVersion":1,"data":[1]}');
  });

  it('accepts a value of exactly MAX_VALUE_BYTES', () => {
    expect(encodeEnvelope('plan', 'a'.repeat(MAX_TEXT_BYTES))).toHaveLength(MAX_VALUE_BYTES);
  });

  it('rejects a value of one byte more', () => {
    expect(() => encodeEnvelope('plan', 'a'.repeat(MAX_TEXT_BYTES + 1))).toThrow(
      ValueTooLargeError,
    );
  });

  it('counts UTF-8 bytes, not characters', () => {
    expect(() => encodeEnvelope('plan', '走'.repeat(700_000))).toThrow(ValueTooLargeError);
  });
});

describe('decodeEnvelope', () => {
  it('returns data that matches the schema', () => {
    const text = encodeEnvelope('plan', [1, 2]);

    expect(decodeEnvelope(text, numbersSchema)).toEqual({ ok: true, data: [1, 2] });
  });

  it('reports text truncated at any length as corrupt', () => {
    const text = encodeEnvelope('plan', [1, 2]);

    for (let length = 0; length < text.length; length += 1) {
      expect(decodeEnvelope(text.slice(0, length), numbersSchema)).toEqual({
        ok: false,
        reason: 'corrupt',
      });
    }
  });

  it.each([
    'null',
    '[1]',
    '{"data":[1]}',
    '{"schemaVersion":1}',
    '{"schemaVersion":0,"data":[1]}',
    '{"schemaVersion":"1","data":[1]}',
    '{"schemaVersion":1,"data":{}}',
    '{"schemaVersion":1,"data":[1,"2"]}',
  ])('reports %s as corrupt', (text) => {
    expect(decodeEnvelope(text, numbersSchema)).toEqual({ ok: false, reason: 'corrupt' });
  });

  it.each(['{"schemaVersion":2,"data":[1]}', '{"schemaVersion":2,"pages":{}}'])(
    'reports %s as a newer version',
    (text) => {
      expect(decodeEnvelope(text, numbersSchema)).toEqual({ ok: false, reason: 'newerVersion' });
    },
  );
});
