import type {
  AppLifecycle,
  DeviceInformation,
  NetworkMonitor,
  NetworkStatus,
  PermissionName,
  PermissionResult,
  Permissions,
  StorageCapacity,
} from '../../src/types/platform';
import { createEmitter } from '../../src/utils/emitter';

export interface NetworkStandIn extends NetworkMonitor {
  setStatus(changes: Partial<NetworkStatus>): void;
}

export function createNetwork(): NetworkStandIn {
  const emitter = createEmitter<NetworkStatus>();
  let status = { isOnline: true, isMetered: false };
  return {
    getStatus: () => status,
    subscribe: emitter.subscribe,
    setStatus(changes) {
      status = { ...status, ...changes };
      emitter.emit(status);
    },
  };
}

export interface LifecycleStandIn extends AppLifecycle {
  setForeground(isForeground: boolean): void;
  emitMemoryWarning(): void;
}

export function createLifecycle(): LifecycleStandIn {
  const foregroundEmitter = createEmitter<boolean>();
  const warningEmitter = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribeToForeground: foregroundEmitter.subscribe,
    subscribeToMemoryWarning: warningEmitter.subscribe,
    emitMemoryWarning: warningEmitter.emit,
    setForeground(value) {
      isForeground = value;
      foregroundEmitter.emit(value);
    },
  };
}

export interface PermissionsStandIn extends Permissions {
  /** The answer to each request; assign to change it. */
  results: Record<PermissionName, PermissionResult>;
  requests: PermissionName[];
  settingsOpenCount: number;
}

export function createPermissions(): PermissionsStandIn {
  const permissions: PermissionsStandIn = {
    results: {
      camera: 'granted',
      photos: 'granted',
      microphone: 'granted',
      calendar: 'granted',
    },
    requests: [],
    settingsOpenCount: 0,
    async request(name) {
      permissions.requests.push(name);
      return permissions.results[name];
    },
    async openAppSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}

/** Every field can be assigned. */
export interface DeviceStandIn extends DeviceInformation {
  usedMemoryBytes: number;
  processorCount: number;
  isLowPower: boolean;
}

export function createDevice(
  getCapacity: () => StorageCapacity,
): DeviceStandIn {
  const device: DeviceStandIn = {
    platform: 'android',
    modelName: 'Preview Phone',
    appVersion: '0.1.0',
    totalMemoryBytes: 12e9,
    usedMemoryBytes: 2.2e9,
    processorCount: 8,
    isLowPower: false,
    getStorageCapacity: async () => getCapacity(),
    getUsedMemoryBytes: async () => device.usedMemoryBytes,
    getProcessorCount: async () => device.processorCount,
    isLowPowerMode: async () => device.isLowPower,
  };
  return device;
}
