import { AppState } from 'react-native';
import { createDeviceLifecycle } from './deviceLifecycle';

function subscribeListener() {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });
  const unsubscribe = createDeviceLifecycle().subscribeToResume(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  return { listener, remove, unsubscribe, emitChange };
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isInForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(createDeviceLifecycle().isInForeground()).toBe(expected);
});

it('reports a change to active as a resume', () => {
  const { listener, emitChange } = subscribeListener();

  emitChange('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each(['inactive', 'background'])('does not report a change to %s', state => {
  const { listener, emitChange } = subscribeListener();

  emitChange(state);

  expect(listener).not.toHaveBeenCalled();
});

it('removes the AppState subscription on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeListener();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
