import { APP_CONFIG } from '../config/appConfig';
import type { AppServices } from '../types/services';
import { createAppLifecycle } from './device/appLifecycle';
import { nativeDeviceControls } from './device/deviceControls';
import { createDeviceInformation } from './device/deviceInformation';
import { nativePermissions } from './device/permissions';
import { systemServices } from './device/systemServices';
import { createLlamaEngine } from './engine/llamaEngine';
import { excludeAppDirectoryFromBackup } from './files/backupExclusion';
import { nativeFileSystem } from './files/fileSystem';
import { createKeyValueStorage } from './files/keyValueStorage';
import { nativePickers } from './files/pickers';
import { nativeSharing, removeSharedFiles } from './files/sharing';
import { nativeAudioDecoder } from './media/audioDecoder';
import { createAudioPlayer } from './media/audioPlayer';
import { nativeImageProcessor } from './media/imageProcessor';
import { NativeCameraView } from './media/NativeCameraView';
import { createRecorder } from './media/recorder';
import { createBackgroundTransfer } from './network/backgroundTransfer';
import { nativeTransport } from './network/httpTransport';
import { createNetworkMonitor } from './network/networkMonitor';

/**
 * Adapters import large libraries by name or with `import()`, so that Metro
 * evaluates each at its first use. `npm run check:phone` verifies this.
 */
export function createNativeServices(): AppServices {
  const lifecycle = createAppLifecycle();
  // Neither delays the first frame, and the next launch repeats both.
  excludeAppDirectoryFromBackup();
  removeSharedFiles();

  return {
    engine: createLlamaEngine(),
    fileSystem: nativeFileSystem,
    storage: createKeyValueStorage(),
    transport: nativeTransport,
    network: createNetworkMonitor(),
    backgroundTransfer: createBackgroundTransfer(lifecycle),
    device: createDeviceInformation(),
    lifecycle,
    permissions: nativePermissions,
    pickers: nativePickers,
    recorder: createRecorder(),
    audioDecoder: nativeAudioDecoder,
    audioPlayer: createAudioPlayer(),
    CameraView: NativeCameraView,
    imageProcessor: nativeImageProcessor,
    deviceControls: nativeDeviceControls,
    sharing: nativeSharing,
    ...systemServices,
    config: APP_CONFIG,
  };
}
