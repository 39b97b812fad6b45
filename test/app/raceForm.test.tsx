import { fireEvent, screen } from 'expo-router/testing-library';

import { Repository } from '@/storage/Repository';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { advanceTime, fillField, pressControl, renderApp } from '@test/support/renderApp';

async function openFilledForm() {
  const services = createTestServices({ collections: buildHistory() });
  await renderApp(services, '/races');
  await pressControl('Add race');
  await fillField('Total time', '14000');
  return services;
}

describe('the race form', () => {
  it('saves one race for a double tap', async () => {
    const { storage } = await openFilledForm();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    const { raceResults } = await new Repository(storage).loadCollections();
    expect(raceResults).toMatchObject([{ totalSec: 6000, date: '2027-01-11', division: 'open_m' }]);
  });

  it('keeps what was typed after a failed save, and saves it on a retry', async () => {
    const { storage } = await openFilledForm();
    storage.shouldFailWrite = () => true;
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);

    storage.shouldFailWrite = () => false;
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Targets from .*1:40:00/ })).toBeOnTheScreen();
  });
});
