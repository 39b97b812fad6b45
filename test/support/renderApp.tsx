import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/device/services';

type ControlRole = 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';

/** Advances the fake timers, and lets pending writes and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the whole app. To relaunch, call `screen.unmount()` and pass the same services. */
export async function renderApp(services: Services, initialUrl = '/') {
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role: ControlRole = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
