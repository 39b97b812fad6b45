import fc from 'fast-check';

import { formatDuration } from '../durationFormats';
import { parseDuration } from './parseDuration';

fc.configureGlobal({ seed: 3, numRuns: 500 });

describe('parseDuration', () => {
  it.each([
    '4:28',
    '04:28',
    '00:04:28',
    '428',
    '0428',
    '4.28',
    '4,28',
    ' 4:28 ',
    '４：２８',
    '4\'28"',
    '4m 28s',
    '4:28.4',
  ])('reads %p as 268 seconds', (text) => {
    expect(parseDuration(text)).toEqual({ ok: true, value: 268 });
  });

  it.each(['100:00', '1:40:00', '01:40:00', '14000', '1.40.00', '1h 40m', '100 min'])(
    'reads %p as 6,000 seconds',
    (text) => {
      expect(parseDuration(text)).toEqual({ ok: true, value: 6000 });
    },
  );

  it('reads blank text as null', () => {
    expect(parseDuration(' \u00a0')).toEqual({ ok: true, value: null });
  });

  it.each([
    ['4:60', /Seconds must be under 60/],
    ['460', /Seconds must be under 60/],
    ['1:60:00', /Minutes must be under 60/],
    ['4.5', /two digits, such as 4:05 or 4:50/],
    ['abc', /Enter a time/],
    ['-4:28', /Enter a time/],
    ['1e2', /Enter a time/],
    ['4:', /Enter a time/],
    ['1:02:03:04', /Enter a time/],
  ])('refuses %p and names the cause', (text, cause) => {
    expect(parseDuration(text)).toEqual({ ok: false, message: expect.stringMatching(cause) });
  });

  it('reads back any formatted time, with any separator or none', () => {
    fc.assert(
      fc.property(fc.nat(36_000), fc.constantFrom(':', '.', ',', ''), (timeSec, separator) => {
        const text = formatDuration(timeSec).replaceAll(':', separator);
        expect(parseDuration(text)).toEqual({ ok: true, value: timeSec });
      }),
    );
  });

  it('gives whole seconds or a message for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d:.,hms -]{0,9}$/), (text) => {
        const result = parseDuration(text);
        return result.ok ? Number.isInteger(result.value ?? 0) : result.message !== '';
      }),
    );
  });
});
