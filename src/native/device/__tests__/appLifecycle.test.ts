import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { createAppLifecycle } from '../appLifecycle';

test.each([
  ['inactive', true],
  ['background', false],
])('maps the iOS state %s to isForeground=%s', (state, expected) => {
  Platform.OS = 'ios';
  const lifecycle = createAppLifecycle();

  AppState.addEventListener.mock.lastCall[1](state);

  expect(lifecycle.isForeground()).toBe(expected);
});

test('notifies once per change of the Android activity visibility', () => {
  Platform.OS = 'android';
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);

  for (const isVisible of [true, false, true]) {
    DeviceEventEmitter.emit('activityVisibilityChange', isVisible);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
