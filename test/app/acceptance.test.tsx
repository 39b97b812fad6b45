import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { getBlockForWeek } from '@/data/blocks';
import { formatDuration } from '@/rules/durationFormats';
import { getRaceTimes, SEGMENTS } from '@/rules/races/segments';
import { Repository } from '@/storage/Repository';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { createTestServices } from '@test/support/createTestServices';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { layOutPicture } from '@test/support/sharedPicture';

async function launchInWeekOne() {
  const services = createTestServices({ collections: buildHistory() });
  await renderApp(services);
  return services;
}

async function completeNextSession(sledPushWeight?: string) {
  await pressControl('Start');
  if (sledPushWeight) await fillField('Sled push weight', sledPushWeight);
  await pressControl('Complete');
  await pressControl('Done');
}

async function expectBadgeUnlocked(badgeName: string) {
  await pressControl('Today', 'tab');
  await pressControl('Achievements');
  expect(screen.getByLabelText(new RegExp(`^${badgeName}.*unlocked`, 'i'))).toBeOnTheScreen();
}

describe('acceptance', () => {
  it('1: onboarding on the Half tier opens week 1 of Foundation', async () => {
    await renderApp(createTestServices());

    await pressControl('Continue');
    await pressControl(/^Half/, 'radio');
    await pressControl('Start today');
    await pressControl('Start my plan');

    const hero = await screen.findByLabelText('Where you are');
    expect(hero).toHaveTextContent(/Foundation.*Week 1/);
    expect(hero).toHaveStyle({ backgroundColor: getBlockForWeek(1).colour });
    expect(screen.getByText(/^Session 1 · 30 min/)).toBeOnTheScreen();
  });

  it('2: one tap ticks the session, logs it and unlocks a badge', async () => {
    await launchInWeekOne();

    await completeNextSession();

    await pressControl('Programme', 'tab');
    expect(screen.getByLabelText(/week 1, session 1, .*completed$/)).toBeOnTheScreen();
    await pressControl('Log', 'tab');
    expect(screen.getAllByRole('button', { name: /Full tier/ })).toHaveLength(1);
    await expectBadgeUnlocked('First session');
  });

  it('3: a saved weight pre-fills the next session', async () => {
    await launchInWeekOne();
    await completeNextSession('60');

    await pressControl('Start');

    expect(screen.getByLabelText('Sled push weight')).toHaveDisplayValue('60');
  });

  it('4: 60 kg shows as 132.5 lb and stays stored as 60', async () => {
    const { storage } = await launchInWeekOne();
    await completeNextSession('60');

    await pressControl('Settings');
    await pressControl('lb', 'radio');
    await pressControl('Back');
    await pressControl('Start');

    expect(screen.getByLabelText('Sled push weight')).toHaveDisplayValue('132.5');
    const { weightEntries } = await new Repository(storage).loadCollections();
    expect(weightEntries).toMatchObject([{ weightKg: 60 }]);
  });

  it('5: a future week has no Complete button', async () => {
    await launchInWeekOne();
    await pressControl('Programme', 'tab');

    fireEvent.press(screen.getByLabelText(/week 5, session 1,/));

    expect(await screen.findByText(/^Preview/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Complete' })).toBeNull();
  });

  it('6: undo empties the log and keeps the badge', async () => {
    await launchInWeekOne();
    await completeNextSession();

    await pressControl('Monday, session 1, completed');
    await pressControl('Undo completion');
    await pressControl('Undo');

    await pressControl('Back');
    await pressControl('Log', 'tab');
    expect(screen.getByText('No sessions completed yet.')).toBeOnTheScreen();
    await expectBadgeUnlocked('First session');
  });

  it('7: each target is the logged split × 0.9', async () => {
    const times = getRaceTimes(SAMPLE_RACE);
    await launchInWeekOne();
    await pressControl('Races', 'tab');
    await pressControl('Add race');
    await fillField('Total time', '100:00');
    for (const { id, name } of SEGMENTS) await fillField(name, formatDuration(times[id]!));
    await pressControl('Save');

    await pressControl('Edit goal time');
    await fillField('Goal time', '90:00');
    await pressControl('Save');

    for (const { id, name } of SEGMENTS) {
      const expectedLabel = new RegExp(`^${name}, target ${formatDuration(times[id]! * 0.9)},`);
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    }
  });

  it('8: reminders without permission show the system settings message', async () => {
    const { reminders } = await launchInWeekOne();
    reminders.permission = 'denied';
    await pressControl('Settings');

    await pressControl('Reminders', 'switch');

    expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
    expect(reminders.scheduled).toEqual([]);
  });

  it('9: completing with a note and sharing use no network', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Offline'));
    const { storage } = await launchInWeekOne();

    await pressControl('Start');
    await fillField('Notes', 'In the basement gym');
    await pressControl('Complete');
    await pressControl('Share');
    await layOutPicture();

    const { completions } = await new Repository(storage).loadCollections();
    expect(completions).toMatchObject([{ note: 'In the basement gym' }]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('10: a 55-minute session writes a 55-minute workout', async () => {
    const { health } = await launchInWeekOne();
    await pressControl('Settings');
    await pressControl('Health sync', 'switch');
    await pressControl('Back');

    await completeNextSession();

    expect(health.workouts.map(({ start, end }) => end.getTime() - start.getTime())).toEqual([
      55 * 60_000,
    ]);
  });

  it('11: deleting all data empties storage and shows onboarding', async () => {
    const collections = { ...buildHistory({ sessionCount: 1 }), raceResults: [SAMPLE_RACE] };
    const services = createTestServices({ collections });
    await renderApp(services, '/settings');

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(await screen.findByText('Twelve weeks to the start line.')).toBeOnTheScreen();
    expect(services.storage.items.size).toBe(0);
  });

  it('12: twelve sessions bring Foundation to 100% and unlock its badge', async () => {
    await renderApp(
      createTestServices({
        collections: buildHistory({ sessionCount: 11 }),
        now: '2027-01-30T09:00',
      }),
    );

    await completeNextSession();

    expect(screen.getByRole('progressbar', { name: 'Foundation progress' })).toHaveTextContent(
      /100%/,
    );
    await expectBadgeUnlocked('Foundation');
  });
});
