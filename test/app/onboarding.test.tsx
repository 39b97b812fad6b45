import { screen } from 'expo-router/testing-library';

import { Repository } from '@/storage/Repository';
import { createTestServices } from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';

describe('onboarding', () => {
  it('saves the default plan in two taps', async () => {
    const services = createTestServices({ now: '2027-01-08T09:00' });
    await renderApp(services);

    await pressControl('Continue');
    await pressControl('Start my plan');

    const { plan } = await new Repository(services.storage).loadCollections();
    expect(plan).toMatchObject({
      tier: 'full',
      startDate: '2027-01-11',
      trainingDays: [1, 2, 4, 6],
      units: 'kg',
      cycleNumber: 1,
      reminderTime: '07:00',
    });
  });

  it('disables saving, and says why, with three training days', async () => {
    await renderApp(createTestServices());
    await pressControl('Continue');

    await pressControl('Monday', 'checkbox');

    expect(screen.getByRole('button', { name: 'Start my plan' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/exactly 4 training days/);
  });
});
