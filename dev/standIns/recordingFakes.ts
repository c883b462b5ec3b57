import type {
  CalendarEvent,
  ControlResult,
  DeviceControls,
  EmailDraft,
  SettingsPage,
} from '../../src/types/deviceControls';
import type {
  BackgroundTransfer,
  TransferNotification,
} from '../../src/types/platform';
import type { AppServices, Sharing } from '../../src/types/services';

/** Services whose effect lies outside the app. Each one records its calls. */
export interface RecordingFakes {
  deviceControls: DeviceControls & {
    /** The result of every call; assign to change it. Only a `done` call is recorded. */
    result: ControlResult;
    isFlashlightOn: boolean;
    openedPages: SettingsPage[];
    emailDrafts: EmailDraft[];
    calendarEvents: CalendarEvent[];
  };
  sharing: Sharing & {
    texts: string[];
    files: { path: string; mimeType: string }[];
    viewCount: number;
  };
  links: AppServices['links'] & { hasHandler: boolean; openedUrls: string[] };
  clipboard: AppServices['clipboard'] & { text: string | null };
  haptics: AppServices['haptics'] & { triggeredKinds: string[] };
  display: AppServices['display'] & {
    isKeptAwake: boolean;
    isSplashVisible: boolean;
    themeMode: string;
  };
  backgroundTransfer: BackgroundTransfer & {
    notification: TransferNotification | null;
  };
}

export function createRecordingFakes(): RecordingFakes {
  async function runControl(record: () => void): Promise<ControlResult> {
    if (fakes.deviceControls.result === 'done') {
      record();
    }
    return fakes.deviceControls.result;
  }

  const fakes: RecordingFakes = {
    deviceControls: {
      result: 'done',
      isFlashlightOn: false,
      openedPages: [],
      emailDrafts: [],
      calendarEvents: [],
      setFlashlight: isOn =>
        runControl(() => (fakes.deviceControls.isFlashlightOn = isOn)),
      openSettingsPage: page =>
        runControl(() => fakes.deviceControls.openedPages.push(page)),
      shareEmailDraft: draft =>
        runControl(() => fakes.deviceControls.emailDrafts.push(draft)),
      createCalendarEvent: event =>
        runControl(() => fakes.deviceControls.calendarEvents.push(event)),
    },
    sharing: {
      texts: [],
      files: [],
      viewCount: 0,
      shareText: async text => void fakes.sharing.texts.push(text),
      shareFile: async (path, mimeType) =>
        void fakes.sharing.files.push({ path, mimeType }),
      shareView: async () => void (fakes.sharing.viewCount += 1),
    },
    links: {
      hasHandler: true,
      openedUrls: [],
      async openUrl(url) {
        fakes.links.openedUrls.push(url);
        return fakes.links.hasHandler;
      },
    },
    clipboard: { text: null, copyText: text => (fakes.clipboard.text = text) },
    haptics: {
      triggeredKinds: [],
      trigger: kind => fakes.haptics.triggeredKinds.push(kind),
    },
    display: {
      isKeptAwake: false,
      isSplashVisible: true,
      themeMode: 'system',
      setThemeMode: mode => (fakes.display.themeMode = mode),
      setKeepAwake: isEnabled => (fakes.display.isKeptAwake = isEnabled),
      hideSplash: () => (fakes.display.isSplashVisible = false),
    },
    backgroundTransfer: {
      notification: null,
      show: async notification =>
        void (fakes.backgroundTransfer.notification = notification),
      hide: async () => void (fakes.backgroundTransfer.notification = null),
    },
  };
  return fakes;
}
