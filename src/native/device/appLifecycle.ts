import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import type { AppLifecycle } from '../../types/platform';
import { createEmitter } from '../../utils/emitter';

export function createAppLifecycle(): AppLifecycle {
  const foregroundEmitter = createEmitter<boolean>();
  // iOS can connect the scene in the background; Android launches it only with its activity.
  let isForeground =
    Platform.OS === 'android' || AppState.currentState !== 'background';

  function setForeground(value: boolean): void {
    if (value !== isForeground) {
      isForeground = value;
      foregroundEmitter.emit(value);
    }
  }

  if (Platform.OS === 'android') {
    // AppState reports 'background' under a permission dialog, so MainActivity emits its own event.
    DeviceEventEmitter.addListener('activityVisibilityChange', setForeground);
  } else {
    AppState.addEventListener('change', state =>
      setForeground(state !== 'background'),
    );
  }

  return {
    isForeground: () => isForeground,
    subscribeToForeground: foregroundEmitter.subscribe,
    subscribeToMemoryWarning(listener) {
      const subscription = AppState.addEventListener('memoryWarning', listener);
      return () => subscription.remove();
    },
  };
}
