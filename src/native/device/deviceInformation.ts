import { Platform, Settings } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import DeviceInfo from 'react-native-device-info';
import type { DeviceInformation, StorageCapacity } from '../../types/platform';

async function readKernelValue(path: string, pattern: RegExp): Promise<number> {
  const match = pattern.exec(await BlobUtil.fs.readFile(path, 'utf8'));
  if (match === null) {
    throw new Error(`No match for pattern=${pattern} in path=${path}`);
  }
  return Number(match[1]);
}

async function getStorageCapacity(): Promise<StorageCapacity> {
  const [freeBytes, totalBytes] = await Promise.all([
    // Includes the space that iOS can purge for a download that the user asked for.
    DeviceInfo.getFreeDiskStorage('important'),
    DeviceInfo.getTotalDiskCapacity(),
  ]);
  return { freeBytes, totalBytes };
}

async function getUsedMemoryBytes(): Promise<number> {
  if (Platform.OS === 'ios') {
    return DeviceInfo.getUsedMemory();
  }
  // Android rate-limits the call behind getUsedMemory, which then repeats a stale value.
  return (
    (await readKernelValue('/proc/self/status', /^VmRSS:\s*(\d+) kB/m)) * 1024
  );
}

async function getProcessorCount(): Promise<number> {
  if (Platform.OS === 'ios') {
    // AppDelegate registers this value.
    return Settings.get('processorCount');
  }
  // The file lists processor indices, such as "0-7".
  return (
    (await readKernelValue('/sys/devices/system/cpu/possible', /(\d+)\s*$/)) + 1
  );
}

export function createDeviceInformation(): DeviceInformation {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    modelName: DeviceInfo.getModel(),
    appVersion: DeviceInfo.getVersion(),
    totalMemoryBytes: DeviceInfo.getTotalMemorySync(),
    getStorageCapacity,
    getUsedMemoryBytes,
    getProcessorCount,
    isLowPowerMode: async () =>
      (await DeviceInfo.getPowerState()).lowPowerMode === true,
  };
}
