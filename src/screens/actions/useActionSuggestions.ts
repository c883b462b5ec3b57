import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '../../components/actions/actionVisuals';
import type { CommandSuggestion } from '../../components/commands/CommandComposer';
import { useAppStore, useServices } from '../../hooks/useAppContext';

const SUGGESTION_ICONS = {
  ...ACTION_ICONS,
  settings: Wifi,
  appSettings: ACTION_ICONS.settings,
};

/** One command for each of the five actions. */
export function useActionSuggestions(): CommandSuggestion[] {
  const { t } = useTranslation('actions');
  const isFlashlightOn = useAppStore('actions', state => state.isFlashlightOn);
  // iOS lets an app open only its own settings page.
  const settingsKey =
    useServices().device.platform === 'ios' ? 'appSettings' : 'settings';
  const keys = [
    isFlashlightOn ? 'flashlightOff' : 'flashlightOn',
    'map',
    settingsKey,
    'event',
    'email',
  ] as const;
  return keys.map(key => ({
    label: t(`suggestions.${key}.label`),
    command: t(`suggestions.${key}.command`),
    icon: SUGGESTION_ICONS[key],
  }));
}
