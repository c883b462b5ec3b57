import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { availableParallelism, totalmem } from 'node:os';
import { join } from 'node:path';
import {
  createNodeStandIns,
  type NodeStandIns,
} from '../../dev/standIns/createNodeStandIns';
import {
  createMemoryStorage,
  type MemoryStorage,
} from '../../dev/standIns/memoryStorage';
import { createTransport, type Connect } from '../../dev/standIns/transport';
import { APP_CONFIG } from '../../src/config/appConfig';
import type { InferenceEngine } from '../../src/types/engine';

/** Reaches the request's real host. The app follows each redirect itself. */
export const connectToHost: Connect = async (
  { url, method, headers, body },
  signal,
) => {
  const response = await fetch(url, {
    method,
    headers,
    body,
    signal,
    redirect: 'manual',
  });
  const reader = response.body?.getReader();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    readChunk: async () => (await reader?.read())?.value ?? null,
  };
};

/** Keeps the model's record between runs, so that a download is resumed or reused. */
function createFileStorage(path: string): MemoryStorage {
  const storage = createMemoryStorage(
    existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {},
  );
  function saveEntries(): void {
    writeFileSync(path, JSON.stringify(storage.getEntries()));
  }
  return {
    ...storage,
    setString(key, value) {
      storage.setString(key, value);
      saveEntries();
    },
    remove(key) {
      storage.remove(key);
      saveEntries();
    },
  };
}

/** This computer as the phone: its disk, memory, processors and network, and the release's catalog. */
export function createComputerServices(
  engine: InferenceEngine,
  rootDirectory: string,
  connect = connectToHost,
): NodeStandIns {
  mkdirSync(rootDirectory, { recursive: true });
  const standIns = createNodeStandIns({ engine, rootDirectory });
  Object.assign(standIns.device, {
    totalMemoryBytes: totalmem(),
    processorCount: availableParallelism(),
    async getStorageCapacity() {
      const { bavail, blocks, bsize } = await statfs(rootDirectory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
  });
  return {
    ...standIns,
    storage: createFileStorage(join(rootDirectory, 'storage.json')),
    transport: createTransport(connect, standIns.fileSystem, standIns.network),
    config: APP_CONFIG,
  };
}
