import { APP_CONFIG } from '../../src/config/appConfig';
import type { AppServices } from '../../src/types/services';
import { DEV_CATALOG, DEV_CATALOG_URL } from '../hosts/devCatalog';
import type { HostHandler } from '../hosts/hostHandler';
import { HOST_HANDLERS } from '../hosts/hostHandlers';
import { REPLY_SCRIPTS } from '../replies/replyScripts';
import {
  createAudioPlayer,
  createRecorder,
  createWavDecoder,
  type AudioPlayerStandIn,
  type RecorderStandIn,
} from './audio';
import {
  createCamera,
  createImageProcessor,
  type CameraStandIn,
  type ImageProcessorStandIn,
} from './camera';
import {
  createDevice,
  createLifecycle,
  createNetwork,
  createPermissions,
  type DeviceStandIn,
  type LifecycleStandIn,
  type NetworkStandIn,
  type PermissionsStandIn,
} from './device';
import {
  createMemoryFileSystem,
  type MemoryFileSystem,
} from './memoryFileSystem';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createPickers, type PickersStandIn } from './pickers';
import { createRecordingFakes, type RecordingFakes } from './recordingFakes';
import { createScriptedEngine, type ScriptedEngine } from './scriptedEngine';
import { createServerConnect } from './serverConnect';
import {
  createInProcessConnect,
  createTransport,
  type TransportStandIn,
} from './transport';

/** `AppServices`, with the controls of each stand-in. */
export interface StandIns
  extends Omit<AppServices, keyof RecordingFakes>, RecordingFakes {
  engine: ScriptedEngine;
  fileSystem: MemoryFileSystem;
  storage: MemoryStorage;
  transport: TransportStandIn;
  network: NetworkStandIn;
  device: DeviceStandIn;
  lifecycle: LifecycleStandIn;
  permissions: PermissionsStandIn;
  pickers: PickersStandIn;
  recorder: RecorderStandIn;
  audioPlayer: AudioPlayerStandIn;
  imageProcessor: ImageProcessorStandIn;
  camera: CameraStandIn;
  /** The handlers of the in-process transport. Add one with `unshift`. */
  hosts: HostHandler[];
}

export interface StandInOptions extends Partial<StandIns> {
  /** Sends requests to this local server instead of calling `hosts`. */
  serverUrl?: string;
}

/** A fresh install on an online Android phone. The other stand-ins are built on an overridden file system or network. */
export function createStandIns({
  serverUrl,
  ...overrides
}: StandInOptions = {}): StandIns {
  const {
    fileSystem = createMemoryFileSystem(),
    network = createNetwork(),
    hosts = [...HOST_HANDLERS],
  } = overrides;
  const camera = createCamera(fileSystem);
  const connect =
    serverUrl === undefined
      ? createInProcessConnect(hosts)
      : createServerConnect(serverUrl);
  return {
    ...createRecordingFakes(),
    engine: createScriptedEngine(fileSystem, [...REPLY_SCRIPTS]),
    fileSystem,
    storage: createMemoryStorage(),
    hosts,
    transport: createTransport(connect, fileSystem, network),
    network,
    device: createDevice(fileSystem.getCapacity),
    lifecycle: createLifecycle(),
    permissions: createPermissions(),
    pickers: createPickers(),
    recorder: createRecorder(),
    audioDecoder: createWavDecoder(fileSystem),
    audioPlayer: createAudioPlayer(fileSystem),
    camera,
    CameraView: camera.View,
    imageProcessor: createImageProcessor(fileSystem),
    clock: { getTime: () => Date.now(), getUptimeMs: () => performance.now() },
    config: {
      ...APP_CONFIG,
      catalogUrl: DEV_CATALOG_URL,
      bundledCatalog: DEV_CATALOG,
    },
    ...overrides,
  };
}
