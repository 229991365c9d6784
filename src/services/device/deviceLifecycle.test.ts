import { AppState } from 'react-native';
import { createDeviceLifecycle } from './deviceLifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isInForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(createDeviceLifecycle().isInForeground()).toBe(expected);
});

it.each([
  ['subscribeToResume', 'active'],
  ['subscribeToBackground', 'background'],
])('%s reports only a change to %s', (method, expectedState) => {
  const reportedStates = [];
  createDeviceLifecycle()[method](() => reportedStates.push(AppState.currentState));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) {
    AppState.currentState = state;
    emitChange(state);
  }

  expect(reportedStates).toEqual([expectedState]);
});
