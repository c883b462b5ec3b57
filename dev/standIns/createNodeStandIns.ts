import type { InferenceEngine } from '../../src/types/engine';
import type { AppServices } from '../../src/types/services';
import { createAudioPlayer, createWavDecoder } from './audio';
import { createCamera, createImageProcessor } from './camera';
import { createStandIns, type StandIns } from './createStandIns';
import { createNodeFileSystem } from './nodeFileSystem';
import { createServerConnect } from './serverConnect';
import { createInProcessConnect, createTransport } from './transport';

export type NodeStandIns = Omit<StandIns, 'engine' | 'fileSystem'> &
  Pick<AppServices, 'engine' | 'fileSystem'>;

export interface NodeStandInOptions {
  engine: InferenceEngine;
  rootDirectory: string;
  /** Sends requests to this local server instead of calling `hosts`. */
  serverUrl?: string;
}

/** The stand-ins around a real engine, which needs its files in a real directory. */
export function createNodeStandIns({
  engine,
  rootDirectory,
  serverUrl,
}: NodeStandInOptions): NodeStandIns {
  const standIns = createStandIns();
  const fileSystem = createNodeFileSystem(rootDirectory);
  const camera = createCamera(fileSystem);
  const connect =
    serverUrl === undefined
      ? createInProcessConnect(standIns.hosts)
      : createServerConnect(serverUrl);
  return {
    ...standIns,
    engine,
    fileSystem,
    transport: createTransport(connect, fileSystem, standIns.network),
    audioDecoder: createWavDecoder(fileSystem),
    audioPlayer: createAudioPlayer(fileSystem),
    camera,
    CameraView: camera.View,
    imageProcessor: createImageProcessor(fileSystem),
  };
}
