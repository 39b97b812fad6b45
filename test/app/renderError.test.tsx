import { screen } from 'expo-router/testing-library';

import * as textModule from '@/components/Text';
import { getSessionTemplate } from '@/data/programme';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';

const SESSION_TITLE = getSessionTemplate('full', 1, 1).title;
const { Text: renderText } = textModule;
const spies: jest.SpyInstance[] = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** Makes the screen with this title throw on every render. */
function breakScreen(title: string) {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const text = jest.spyOn(textModule, 'Text').mockImplementation((props) => {
    if (props.headingLevel === 1 && props.children === title) throw new Error('Render failed.');
    return renderText(props);
  });
  spies.push(logError, text);
  return { repairScreen: () => text.mockImplementation(renderText) };
}

function renderWithPlan(initialUrl?: string) {
  return renderApp(createTestServices({ collections: buildHistory() }), initialUrl);
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('a screen that throws while rendering', () => {
  it('is replaced by the error screen, which leads back to Today', async () => {
    breakScreen(SESSION_TITLE);
    await renderWithPlan('/programme');
    await pressControl(new RegExp(SESSION_TITLE));
    expectHeading('Something went wrong');

    await pressControl('Go to Today');

    expectHeading('Today');
  });

  it('leads to Today when it was opened by a link', async () => {
    breakScreen(SESSION_TITLE);
    await renderWithPlan('/session/full-w01-d1');

    await pressControl('Go to Today');

    expectHeading('Today');
  });

  it('leads to Today when it is another tab', async () => {
    breakScreen('Log');
    await renderWithPlan('/log');

    await pressControl('Go to Today');

    expectHeading('Today');
  });

  it('leaves the other tabs usable when it is Today', async () => {
    breakScreen('Today');
    await renderWithPlan();
    expectHeading('Something went wrong');

    await pressControl('Log', 'tab');

    expectHeading('Log');
  });

  it('renders on a second attempt once the cause has gone', async () => {
    const { repairScreen } = breakScreen('Log');
    await renderWithPlan('/log');
    repairScreen();

    await pressControl('Try again');

    expectHeading('Log');
  });
});

describe('the not-found screen', () => {
  it.each(['/nowhere', '/session/unknown', '/entry/unknown'])(
    'leads from %s to Today',
    async (url) => {
      await renderWithPlan(url);
      expectHeading('Off the course');

      await pressControl('Go to Today');

      expectHeading('Today');
    },
  );

  it('leads to onboarding when there is no plan', async () => {
    await renderApp(createTestServices(), '/nowhere');

    await pressControl('Set up my plan');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});
