import fc from 'fast-check';

import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { RESULTS_PAGE_ROWS, RESULTS_PAGE_TEXT } from '@test/races/resultsPage';

import { formatDuration } from '../durationFormats';
import { parseResults } from './parseResults';
import { getRaceTimes, getTimeName, TIME_IDS } from './segments';

fc.configureGlobal({ seed: 3, numRuns: 300 });

const SAMPLE_RESULTS = { times: getRaceTimes(SAMPLE_RACE), warnings: [] };
const separators = fc.constantFrom(
  '\t',
  ' ',
  '\u00a0',
  '\n',
  '\r\n',
  ',',
  ';',
  ' | ',
  ': ',
  ' - ',
  '=',
  '","',
);
const lineEndings = fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\u2028', ' ', '; ');

function parseOrThrow(text: string) {
  const result = parseResults(text);
  if (!result.ok) throw new Error(result.message);
  return result.value;
}

describe('the official results page', () => {
  it('gives its 18 times, and nothing from the details, summaries or replay', () => {
    expect(parseOrThrow(RESULTS_PAGE_TEXT)).toEqual(SAMPLE_RESULTS);
  });

  it('reads the same with any separator, line ending, letter case, title or space', () => {
    const layouts = fc.record({
      separator: separators,
      lineEnding: lineEndings,
      space: fc.constantFrom(' ', '  ', '\u00a0', '\u202f', ' \u200b'),
      title: fc.constantFrom('', '\ufeff', 'My results', 'Overall results 2026', 'Run 1 to 8'),
      changeCase: fc.constantFrom('toUpperCase', 'toLowerCase', 'toString'),
    });
    fc.assert(
      fc.property(layouts, ({ separator, lineEnding, space, title, changeCase }) => {
        const lines = [title, ...RESULTS_PAGE_ROWS.map((cells) => cells.join(separator))];
        const text = lines.join(lineEnding).replaceAll(' ', space)[changeCase]();
        expect(parseOrThrow(text)).toEqual(SAMPLE_RESULTS);
      }),
    );
  });

  it.each(['\t', ' ', '\n'])('gives a dash no time when cells are separated by %j', (separator) => {
    const cells = ['Running 1', '–', '–', '1000m SkiErg', '00:04:33', '412', 'Running 2', '–', '–'];
    expect(parseOrThrow(cells.join(separator)).times).toEqual({ ski_erg: 273 });
  });
});

describe('notes', () => {
  it.each([
    ['Run 1 4:28', { run_1: 268 }],
    ['ski - 4:31', { ski_erg: 271 }],
    ["Farmer's carry: 2:05", { farmers_carry: 125 }],
    ['Farmer’s carry:2:05', { farmers_carry: 125 }],
    ['wallballs 6:40', { wall_balls: 400 }],
    ['Total 1:28:10', { total: 5290 }],
    ['Finish time 1h 28m 10s', { total: 5290 }],
    ['Run 3 1.02 km 4:50', { run_3: 290 }],
    ['Farmers 22.50kg 2:05', { farmers_carry: 125 }],
    ['2nd run (1km) 4.50', { run_2: 290 }],
    ['Sled push 50m 152 kg 3m 20s', { sled_push: 200 }],
    ['4:28 run 1\n4:31 ski\n5:02 run 2', { run_1: 268, ski_erg: 271, run_2: 302 }],
    ['4:28 run 1, 4:31 ski', { run_1: 268, ski_erg: 271 }],
    ['Row 4:50\nrow 00:04:50', { row: 290 }],
  ])('reads %j', (text, times) => {
    expect(parseOrThrow(text)).toEqual({ times, warnings: [] });
  });

  it('reads any selection of times in any order', () => {
    const entries = fc.uniqueArray(fc.tuple(fc.constantFrom(...TIME_IDS), fc.nat(18_000)), {
      minLength: 1,
      selector: ([id]) => id,
    });
    fc.assert(
      fc.property(entries, separators, lineEndings, (times, separator, lineEnding) => {
        const lines = times.map(
          ([id, timeSec]) => getTimeName(id) + separator + formatDuration(timeSec),
        );
        expect(parseOrThrow(lines.join(lineEnding)).times).toEqual(Object.fromEntries(times));
      }),
    );
  });
});

describe('text that cannot be read', () => {
  it.each(['Row 4:50\nRow 4:55', 'Row 4:50 4:55'])('takes neither value from %j', (text) => {
    expect(parseOrThrow(`Run 1 4:28\n${text}`)).toEqual({
      times: { run_1: 268 },
      warnings: ['Row has both 4:50 and 4:55. Type the right one.'],
    });
  });

  it('names the cause of an impossible time', () => {
    expect(parseOrThrow('Run 1 4:28\nRow 4:60').warnings).toEqual([
      'Row says 4:60. Seconds must be under 60.',
    ]);
  });

  it('quotes the rows whose label is unknown', () => {
    expect(parseOrThrow('Run 1 4:28\nBike 3:00\nRun 9 5:00').warnings).toEqual([
      'Not recognised: “bike 3:00”, “run 9 5:00”.',
    ]);
  });

  it('keeps a time with a non-Latin label from the row above', () => {
    expect(parseOrThrow('Row 4:50\nRunning 1 – –\nЛыжи 4:33').times).toEqual({ row: 290 });
  });

  it.each(['', 'Great day out', '4:28 4:31'])('fails on %p', (text) => {
    expect(parseResults(text)).toEqual({ ok: false, message: expect.stringMatching(/No times/) });
  });

  it('never throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.nat(600), (noise, index) => {
        const text = RESULTS_PAGE_TEXT.slice(0, index) + noise;
        expect(() => parseResults(text)).not.toThrow();
      }),
    );
  });
});

describe('the length limit', () => {
  it.each([' ', '1', 'a', '1:', '\n'])('allows 50,000 characters, padded with %j', (padding) => {
    expect(parseOrThrow('Row 4:50 notes '.padEnd(50_000, padding)).times).toEqual({ row: 290 });
  });

  it('refuses 50,001 characters', () => {
    expect(parseResults('Row 4:50'.padEnd(50_001))).toEqual({
      ok: false,
      message: expect.stringContaining('50,000 characters'),
    });
  });
});
