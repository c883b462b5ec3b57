import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { DeviceControls } from './deviceControls';
import type { InferenceEngine } from './engine';
import type {
  AudioDecoder,
  AudioPlayer,
  CameraView,
  ImageProcessor,
  Pickers,
  Recorder,
} from './media';
import type {
  AppLifecycle,
  BackgroundTransfer,
  Clock,
  DeviceInformation,
  FileSystem,
  HttpTransport,
  KeyValueStorage,
  NetworkMonitor,
  Permissions,
} from './platform';
import type { Settings } from './settings';

export interface AppConfig {
  /** Default of the catalog address setting. Empty until the project has a static host. */
  catalogUrl: string;
  communityUrl: string;
  /** Sent in the User-Agent header, as Wikimedia's policy asks. Empty until the project has one. */
  contactUrl: string;
  /** The catalog that is shown until a refresh succeeds, as unvalidated JSON. */
  bundledCatalog: unknown;
}

/** Each method resolves when the share sheet closes; cancelling it is no error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `path` is relative to the app's directory. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Shares a picture of a mounted view. */
  shareView(view: RefObject<View | null>): Promise<void>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppServices {
  engine: InferenceEngine;
  fileSystem: FileSystem;
  storage: KeyValueStorage;
  transport: HttpTransport;
  network: NetworkMonitor;
  backgroundTransfer: BackgroundTransfer;
  device: DeviceInformation;
  lifecycle: AppLifecycle;
  permissions: Permissions;
  pickers: Pickers;
  recorder: Recorder;
  audioDecoder: AudioDecoder;
  audioPlayer: AudioPlayer;
  CameraView: CameraView;
  imageProcessor: ImageProcessor;
  deviceControls: DeviceControls;
  sharing: Sharing;
  /** `openUrl` resolves with false when no app handles the URL. */
  links: { openUrl(url: string): Promise<boolean> };
  clipboard: { copyText(text: string): void };
  haptics: { trigger(kind: 'light' | 'success' | 'warning'): void };
  display: {
    setKeepAwake(isEnabled: boolean): void;
    hideSplash(): void;
    /** Themes the system's own parts: the status bar, pickers and share sheets. */
    setThemeMode(mode: Settings['themeMode']): void;
  };
  clock: Clock;
  config: AppConfig;
}
