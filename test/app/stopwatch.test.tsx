import { screen } from 'expo-router/testing-library';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';

describe('the stopwatch', () => {
  it('keeps running while the app is killed', async () => {
    const services = createTestServices({ collections: buildHistory() });
    await renderApp(services, '/stopwatch?format=half');
    services.clock.resumeAt('2027-01-11T10:00');
    await pressControl('Start Run 1');
    screen.unmount();

    services.clock.resumeAt('2027-01-11T10:02:00.500');
    await renderApp(services, '/races');
    await pressControl('Return to stopwatch');

    expect(screen.getByText('Half simulation')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });
});
