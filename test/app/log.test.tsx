import { screen } from 'expo-router/testing-library';
import { CartesianChart } from 'victory-native';

import { createCollections, createLogEntry } from '@test/support/createLogEntry';
import { createTestServices } from '@test/support/createTestServices';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';

async function openLog() {
  const collections = createCollections(createLogEntry({}, { sled_push: 60 }));
  const services = createTestServices({ collections });
  await renderApp(services, '/log');
  return services;
}

describe('the log', () => {
  it('shows an edit on returning to the list', async () => {
    await openLog();
    await pressControl(/Sled push 60 kg/);

    await fillField('Sled push weight', '72,5');
    await fillField('Notes', 'Better shoes');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /72.5 kg, Better shoes/ })).toBeOnTheScreen();
  });

  it('keeps what was typed when the save fails', async () => {
    const { storage } = await openLog();
    await pressControl(/Sled push 60 kg/);
    await fillField('Notes', 'Better shoes');
    storage.shouldFailWrite = () => true;

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Better shoes');
  });

  it('mounts the chart beside its weekly figures', async () => {
    await openLog();

    await pressControl('Weights', 'tab');

    expect(screen.getByLabelText('Week 1, Foundation: 60 kg')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(CartesianChart).props.data).toHaveLength(12);
  });
});
