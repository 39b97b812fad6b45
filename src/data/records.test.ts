import * as v from 'valibot';

import {
  blockSchema,
  exerciseSchema,
  movementSchema,
  stationSchema,
  weekSchema,
} from '@test/programme/recordSchemas';

import blocksJson from './blocks.json';
import movementsJson from './movements.json';
import { FULL_WEEK_RECORDS } from './sessions/full';
import { HALF_WEEK_RECORDS } from './sessions/half';
import stationsJson from './stations.json';
import techniqueLapJson from './techniqueLap.json';

const SIZE_BUDGET_BYTES = 110_000;

const SOURCES: { path: string; schema: v.GenericSchema; json: unknown }[] = [
  { path: 'blocks.json', schema: v.array(blockSchema), json: blocksJson },
  { path: 'movements.json', schema: v.array(movementSchema), json: movementsJson },
  { path: 'sessions/full', schema: v.array(weekSchema), json: FULL_WEEK_RECORDS },
  { path: 'sessions/half', schema: v.array(weekSchema), json: HALF_WEEK_RECORDS },
  {
    path: 'stations.json',
    schema: v.strictObject({ rulebookSeason: v.string(), stations: v.array(stationSchema) }),
    json: stationsJson,
  },
  {
    path: 'techniqueLap.json',
    schema: v.strictObject({ full: v.array(exerciseSchema), half: v.array(exerciseSchema) }),
    json: techniqueLapJson,
  },
];

describe('the bundled JSON', () => {
  it.each(SOURCES)('$path matches its schema and has no unknown keys', ({ schema, json }) => {
    const { issues = [] } = v.safeParse(schema, json);

    expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  });

  it('fits the size budget when minified', () => {
    const minified = JSON.stringify(SOURCES.map(({ json }) => json));

    expect(Buffer.byteLength(minified)).toBeLessThan(SIZE_BUDGET_BYTES);
  });
});
