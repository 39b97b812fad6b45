import { screen } from 'expo-router/testing-library';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';
import { createTestServices } from '@test/support/createTestServices';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';

function createServicesWithItem(key: string, text: string) {
  const services = createTestServices({ collections: SAMPLE_COLLECTIONS });
  services.storage.items.set(key, text);
  return services;
}

describe('the recovery screen', () => {
  it('names what cannot be read', async () => {
    await renderApp(createServicesWithItem('sledline/raceResults', '[]'));

    expect(screen.getByText('Race results')).toBeOnTheScreen();
    expect(screen.getByText('Damaged')).toBeOnTheScreen();
  });

  it('warns that resetting the log also clears its weights', async () => {
    await renderApp(createServicesWithItem('sledline/completions', '{'));

    await pressControl('Reset this data');

    expect(screen.getByText(/clears your logged weights and session log/)).toBeOnTheScreen();
  });

  it('changes no byte on a retry or a cancelled reset', async () => {
    const services = createServicesWithItem('sledline/completions', '{');
    const initialItems = new Map(services.storage.items);
    await renderApp(services);

    await pressControl('Try again');
    await pressControl('Reset this data');
    await pressControl('Cancel');

    expect(screen.getByRole('alert')).toHaveTextContent(/still can’t be read/);
    expect(services.storage.items).toEqual(initialItems);
  });

  it('opens Today with everything else after a confirmed reset', async () => {
    const services = createServicesWithItem('sledline/raceResults', '{');
    await renderApp(services);

    await pressControl('Reset this data');
    await pressControl('Reset');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(await loadFromDisk(services.storage.items)).toEqual({
      ...SAMPLE_COLLECTIONS,
      raceResults: [],
    });
  });

  it('opens Today when a retry succeeds', async () => {
    const services = createTestServices({ collections: SAMPLE_COLLECTIONS });
    services.storage.shouldFailRead = () => true;
    await renderApp(services);
    services.storage.shouldFailRead = () => false;

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('asks for an update, and offers no reset, for data from a newer version', async () => {
    await renderApp(createServicesWithItem('sledline/plan', '{"schemaVersion":2}'));

    expect(screen.getByRole('heading', { name: 'Update Sledline' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Reset/ })).toBeNull();
  });

  it('keeps the log while a missing plan is set up again', async () => {
    const services = createTestServices({ collections: { ...SAMPLE_COLLECTIONS, plan: null } });
    await renderApp(services);

    await pressControl('Set up my plan');
    await pressControl('Continue');
    await pressControl('Start my plan');

    expect(await loadFromDisk(services.storage.items)).toEqual({
      ...SAMPLE_COLLECTIONS,
      plan: expect.objectContaining({ startDate: '2027-01-18' }),
    });
  });
});

it('keeps the entries on screen when Complete fails, and saves them on a retry', async () => {
  const services = createTestServices({ collections: buildHistory() });
  await renderApp(services, '/session/full-w01-d1');
  services.storage.shouldFailWrite = () => true;
  await fillField('Sled push weight', '62.5');
  await pressControl('Complete');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Sled push weight')).toHaveDisplayValue('62.5');
  services.storage.shouldFailWrite = () => false;

  await pressControl('Complete');

  const { weightEntries } = await loadFromDisk(services.storage.items);
  expect(weightEntries).toMatchObject([{ weightKg: 62.5 }]);
});

it('logs a completion whose session the programme no longer has', async () => {
  const collections = buildHistory({ sessionCount: 1 });
  const completions = collections.completions.map((completion) => ({
    ...completion,
    sessionTemplateId: 'removed-session',
    note: 'From an older programme',
  }));

  await renderApp(createTestServices({ collections: { ...collections, completions } }), '/log');

  expect(screen.getByText('From an older programme')).toBeOnTheScreen();
});
