// React Native's own stand-in for AppState never changes state.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** `state` is 'active' or 'background'. */
export const moveAppTo = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  });
