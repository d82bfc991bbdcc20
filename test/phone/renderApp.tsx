import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { FAKE_SIGN_IN_CODE } from '../../dev/devSettings';
import { createSessionStore } from '../../stores/sessionStore';
import { createTestServices } from './createTestServices';

/** Renders the whole app on the Build tab. Call it again with the result, after `screen.unmount()`, to restart. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Launches the app from a deep link. */
export function renderAppAtPath(path: string, services = createTestServices()) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`app.instep://${path}`);
  return renderApp(services);
}

/** Gives `services` a stored session, as if the user had signed in during an earlier launch. */
export async function signInDevice(
  services = createTestServices(),
  email = 'runner@example.com',
) {
  const { requestCode, signInWithCode } =
    createSessionStore(services).getState();
  await requestCode(email);
  await signInWithCode({ email, code: FAKE_SIGN_IN_CODE });
  return services;
}

/** Advances the fake clock, and flushes the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setOnline(
  { networkMonitor }: ReturnType<typeof createTestServices>,
  isOnline: boolean,
) {
  act(() => networkMonitor.setOnline(isOnline));
  await advanceTime(0);
}
