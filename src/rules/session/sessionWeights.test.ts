import { getSessionTemplate, listSessionTemplates } from '@/data/programme';
import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';

import { buildLogEntries, getLatestWeights } from '../logEntries';
import { parseCompletionInput } from './completionInput';
import { getUnusedSuggestions, getWeightInputs, inferSubstitutions } from './sessionWeights';
import { listWeightedSteps, listWorkGroups } from './workGroups';
import { createWeightInput } from '../weights/weightInput';

const FIRST_SESSION = getSessionTemplate('full', 1, 1);
const STEPS = listWeightedSteps(listWorkGroups(FIRST_SESSION, {}));
const SUBSTITUTED_STEPS = listWeightedSteps(listWorkGroups(FIRST_SESSION, { sled_push: true }));
const { completions, weightEntries } = buildHistory({ sessionCount: 1 });
const LATEST_WEIGHTS = getLatestWeights(buildLogEntries(completions, weightEntries));

describe('weight fields', () => {
  it('exist once for each loaded exercise of every session', () => {
    for (const template of [...listSessionTemplates('full'), ...listSessionTemplates('half')]) {
      const loadedIds = template.exercises.filter(({ loaded }) => loaded).map(({ id }) => id);
      const fieldIds = listWeightedSteps(listWorkGroups(template, {})).map(
        ({ movement }) => movement.id,
      );
      expect(fieldIds).toEqual([...new Set(loadedIds)]);
    }
  });

  it('hold the last weight used', () => {
    expect(getWeightInputs(STEPS, {}, LATEST_WEIGHTS).sled_push).toEqual(createWeightInput(90));
  });

  it('stay blank once the athlete clears them', () => {
    const blankInput = createWeightInput(null);

    expect(getWeightInputs(STEPS, { sled_push: blankInput }, LATEST_WEIGHTS).sled_push).toBe(
      blankInput,
    );
  });

  it('store no suggested load that the athlete did not take', () => {
    expect(parseCompletionInput(getWeightInputs(STEPS, {}, new Map()), '')).toEqual({
      ok: true,
      input: { note: '', weightsKg: {} },
    });
  });

  it('belong to the substitute, and not to the exercise that it replaces', () => {
    const inputs = getWeightInputs(SUBSTITUTED_STEPS, {}, LATEST_WEIGHTS);

    expect(inputs).toHaveProperty('plate_push', createWeightInput(null));
    expect(inputs).not.toHaveProperty('sled_push');
  });
});

describe('getUnusedSuggestions', () => {
  it('omits a field that holds its suggestion already', () => {
    const inputs = getWeightInputs(STEPS, { sled_push: createWeightInput(90) }, new Map());

    expect(getUnusedSuggestions(STEPS, inputs, SAMPLE_PLAN)).toEqual({
      sled_pull: createWeightInput(60),
    });
  });

  it('suggests no load for a substitute', () => {
    const inputs = getWeightInputs(SUBSTITUTED_STEPS, {}, new Map());

    expect(Object.keys(getUnusedSuggestions(SUBSTITUTED_STEPS, inputs, SAMPLE_PLAN))).toEqual([
      'sled_pull',
    ]);
  });
});

describe('inferSubstitutions', () => {
  it('marks only the exercise whose substitute has a logged weight', () => {
    const weights = [{ ...weightEntries[0]!, exerciseId: 'plate_push' }];

    expect(inferSubstitutions(FIRST_SESSION, weights)).toMatchObject({
      sled_push: true,
      sled_pull: false,
    });
  });
});
