export const SETTINGS_PAGES = [
  'wifi',
  'bluetooth',
  'airplaneMode',
  'display',
  'sound',
  'battery',
  'location',
  'general',
  'app',
] as const;
export type SettingsPage = (typeof SETTINGS_PAGES)[number];

export type ControlResult = 'done' | 'cancelled' | 'unavailable';

export interface EmailDraft {
  subject: string;
  /** The share sheet has no recipient field, so the recipient is part of the body. */
  body: string;
}

export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
}

/** The caller requests any permission first. */
export interface DeviceControls {
  setFlashlight(isOn: boolean): Promise<ControlResult>;
  openSettingsPage(page: SettingsPage): Promise<ControlResult>;
  shareEmailDraft(draft: EmailDraft): Promise<ControlResult>;
  createCalendarEvent(event: CalendarEvent): Promise<ControlResult>;
}
