import type { i18n } from 'i18next';
import type {
  ActionOutcome,
  DeviceAction,
  EventAction,
} from '../../types/deviceAction';
import type { AppServices } from '../../types/services';
import { getEventInterval } from './eventTime';
import { createMapUrl } from './mapUrl';

/** A StoreContext satisfies this. */
export interface ActionEnvironment {
  services: AppServices;
  translator: i18n;
}

export async function openMapSearch(
  query: string,
  { network, links, device }: AppServices,
): Promise<ActionOutcome> {
  if (!network.getStatus().isOnline) {
    return 'offline';
  }
  return (await links.openUrl(createMapUrl(query, device.platform)))
    ? 'done'
    : 'unavailable';
}

async function createEvent(
  action: EventAction,
  { permissions, deviceControls }: AppServices,
): Promise<ActionOutcome> {
  const { start, end } = getEventInterval(action);
  if (start === null || end === null) {
    throw new Error('action.start or action.end is not a valid date and time');
  }
  const permission = await permissions.request('calendar');
  if (permission !== 'granted') {
    return permission === 'denied' ? 'permissionDenied' : 'unavailable';
  }
  return deviceControls.createCalendarEvent({
    title: action.title.trim(),
    start,
    end,
  });
}

/** Runs a valid action that the user has confirmed. */
export async function runDeviceAction(
  action: DeviceAction,
  { services, translator }: ActionEnvironment,
): Promise<ActionOutcome> {
  switch (action.kind) {
    case 'flashlight':
      return services.deviceControls.setFlashlight(action.isOn);
    case 'settings':
      return services.deviceControls.openSettingsPage(action.page);
    case 'map':
      return openMapSearch(action.query, services);
    case 'email': {
      const to = action.to.trim();
      const recipientLine = to && `${translator.t('actions:fields.to')}: ${to}`;
      return services.deviceControls.shareEmailDraft({
        subject: action.subject.trim(),
        // Both share sheets refuse an empty message.
        body:
          [recipientLine, action.body.trim()].filter(Boolean).join('\n\n') ||
          action.subject.trim(),
      });
    }
    case 'event':
      return createEvent(action, services);
  }
}
