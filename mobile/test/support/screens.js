import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { server, signInAs } from './fake-server';

export const PATIENCE = { timeout: 20_000 };

export const see = (words) => screen.findByText(words, {}, PATIENCE);

export const findButton = (name) => screen.findByRole('button', { name }, PATIENCE);

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name }, PATIENCE);
  // A handler may wait on a question, so its promise is not awaited.
  await act(async () => void fireEvent.press(control));
}

export async function type(values) {
  for (const [label, value] of Object.entries(values)) {
    const field = await screen.findByLabelText(label, {}, PATIENCE);
    await act(async () => fireEvent.changeText(field, value));
  }
}

/** The whole app at an address, signed in with `role`, or signed out if that is null. */
export async function openAs(role, initialUrl, routes) {
  if (role) await signInAs(role);
  server.answer(routes);
  renderRouter('./app', { initialUrl });
}

// renderRouter turns fake timers on.
afterEach(() => jest.useRealTimers());
