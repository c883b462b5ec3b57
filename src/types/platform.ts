export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clear(): void;
}

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/**
 * Every `path` is relative to the app's directory, which may move between
 * launches. Writing a file creates its parent directories.
 */
export interface FileSystem {
  getAbsolutePath(path: string): string;
  /** A URI for `<Image>`. */
  getDisplayUri(path: string): string;
  /** Null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** The files directly inside `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Reads into JavaScript memory: the first `maxBytes` bytes, or the whole file. */
  readBytes(path: string, maxBytes?: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends natively; creates the destination when it is missing. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces an existing destination. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Lower-case hexadecimal, computed natively. */
  computeSha256(path: string): Promise<string>;
  /** Copies a picked or captured file natively. */
  copyExternalFile(uri: string, destinationPath: string): Promise<void>;
}

export interface TransportRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  /** Receives the response body, whatever the status. Relative to the app's directory. */
  destinationPath: string;
  /** Lets the system continue the request while the app is suspended. */
  isBackgroundAllowed: boolean;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface TransportResponse {
  status: number;
  /** Lower-case names. */
  headers: Record<string, string>;
}

/**
 * One HTTP exchange. It has no timeout, sends no cookie and follows no
 * redirect, and rejects when the connection fails or `signal` aborts.
 */
export interface HttpTransport {
  send(request: TransportRequest): Promise<TransportResponse>;
}

export interface NetworkStatus {
  isOnline: boolean;
  isMetered: boolean;
}

export interface NetworkMonitor {
  getStatus(): NetworkStatus;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface StorageCapacity {
  freeBytes: number;
  totalBytes: number;
}

export interface DeviceInformation {
  platform: 'android' | 'ios';
  modelName: string;
  appVersion: string;
  totalMemoryBytes: number;
  getStorageCapacity(): Promise<StorageCapacity>;
  /** Current resident memory of this process. */
  getUsedMemoryBytes(): Promise<number>;
  getProcessorCount(): Promise<number>;
  isLowPowerMode(): Promise<boolean>;
}

export interface AppLifecycle {
  /** Stays true under a system dialog or the notification shade. */
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  subscribeToMemoryWarning(listener: () => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'photos' | 'microphone' | 'calendar';
export type PermissionResult = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  request(name: PermissionName): Promise<PermissionResult>;
  openAppSettings(): Promise<void>;
}

export interface TransferNotification {
  title: string;
  body: string;
  /** From 0 to 1. */
  progress: number;
}

/** Keeps downloads alive in the background: a foreground service on Android. */
export interface BackgroundTransfer {
  /** Starts the service, or updates its notification. */
  show(notification: TransferNotification): Promise<void>;
  hide(): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Monotonic milliseconds, for durations. */
  getUptimeMs(): number;
}
