import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import { hide as hideBootSplash } from 'react-native-bootsplash';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import type { AppServices } from '../../types/services';

/** React Native provides this monotonic clock without declaring its type. */
declare const performance: { now(): number };

const HAPTIC_TYPES = {
  light: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const systemServices: Pick<
  AppServices,
  'links' | 'clipboard' | 'haptics' | 'display' | 'clock'
> = {
  links: {
    // Rejects when no app handles the URL.
    openUrl: url =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
  },
  clipboard: { copyText: text => Clipboard.setString(text) },
  haptics: { trigger: kind => triggerHaptic(HAPTIC_TYPES[kind]) },
  display: {
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    hideSplash: () => hideBootSplash({ fade: true }),
    setThemeMode: mode =>
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  },
  clock: { getTime: () => Date.now(), getUptimeMs: () => performance.now() },
};
