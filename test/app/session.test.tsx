import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { advanceTime, fillField, pressControl, renderApp } from '@test/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

async function openFirstSession() {
  const services = createTestServices({ collections: buildHistory() });
  await renderApp(services, '/session/full-w01-d1');
  return services;
}

describe('an open session', () => {
  beforeEach(() => jest.clearAllMocks());

  it('keeps the screen awake', async () => {
    await openFirstSession();

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('lets the screen sleep once it is completed', async () => {
    await openFirstSession();

    await pressControl('Complete');

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('ends a rest with one haptic', async () => {
    await openFirstSession();
    await pressControl('Sled push, set 1', 'checkbox');
    await advanceTime(88_000);
    expect(notificationAsync).not.toHaveBeenCalled();

    await advanceTime(3000);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps its note when the app is killed', async () => {
    const services = await openFirstSession();
    await fillField('Notes', 'Turf was slow');

    screen.unmount();
    await renderApp(services);
    await pressControl('Start where you left off');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Turf was slow');
  });

  it('gives way, with its share sheet, to the session of a tapped reminder', async () => {
    const { reminders } = await openFirstSession();
    await pressControl('Complete');

    act(() => reminders.tapReminder('full-w01-d2'));

    expect(await screen.findByText('Foundation · Week 1 · Session 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share', { includeHiddenElements: true })).toBeNull();
  });
});
