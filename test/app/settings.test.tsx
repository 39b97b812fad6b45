import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { advanceTime, pressControl, renderApp } from '@test/support/renderApp';

describe('Settings', () => {
  it('requests notification permission only when reminders are turned on', async () => {
    const services = createTestServices({ collections: buildHistory() });
    const requestPermission = jest.spyOn(services.reminders, 'requestPermission');
    await renderApp(services, '/settings');
    expect(requestPermission).not.toHaveBeenCalled();

    await pressControl('Reminders', 'switch');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('cancels deleting all data on the system’s back action', async () => {
    await renderApp(createTestServices({ collections: buildHistory() }), '/settings');
    await pressControl('Delete all data');

    fireEvent(screen.getByText('Delete all data?'), 'requestClose');
    await advanceTime();

    expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  it('opens its session while the app is running', async () => {
    const services = createTestServices({ collections: buildHistory({ remindersOn: true }) });
    await renderApp(services, '/settings');

    act(() => services.reminders.tapReminder('full-w01-d2'));
    await advanceTime();

    expect(screen.getByText(/Week 1 · Session 2/)).toBeOnTheScreen();
  });

  it('opens its session from a cold start, with Today behind it', async () => {
    const services = createTestServices({ collections: buildHistory({ remindersOn: true }) });
    services.reminders.tapReminder('full-w01-d2');

    await renderApp(services);
    expect(await screen.findByText(/Week 1 · Session 2/)).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('the privacy page', () => {
  it('opens without a plan, and leads back to onboarding', async () => {
    await renderApp(createTestServices(), '/privacy');
    expect(await screen.findByText(/reads no health data/)).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});
