import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import type { AccentName } from '../../theme/themes';
import type { ActionRequest, DeviceAction } from '../../types/deviceAction';

export const ACTION_ICONS = {
  flashlightOn: Flashlight,
  flashlightOff: FlashlightOff,
  settings: Settings,
  map: MapPin,
  email: Mail,
  event: CalendarPlus,
} satisfies Record<string, LucideIcon>;

export const STATUS_ACCENTS: Record<ActionRequest['status'], AccentName> = {
  waiting: 'warning',
  done: 'success',
  cancelled: 'neutral',
  unavailable: 'neutral',
  permissionDenied: 'warning',
  offline: 'warning',
  failed: 'error',
};

/** The key of an action's icon and texts. */
export function getActionKey(action: DeviceAction): keyof typeof ACTION_ICONS {
  if (action.kind === 'flashlight') {
    return action.isOn ? 'flashlightOn' : 'flashlightOff';
  }
  return action.kind;
}
