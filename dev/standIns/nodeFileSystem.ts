import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileSystem } from '../../src/types/platform';

/** The app's directory as a real directory, for the real engine. External files have `file:` URIs. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  function getAbsolutePath(path: string): string {
    return join(rootDirectory, path);
  }

  async function prepareDestination(path: string): Promise<string> {
    await mkdir(dirname(getAbsolutePath(path)), { recursive: true });
    return getAbsolutePath(path);
  }

  async function getSize(path: string): Promise<number | null> {
    return stat(getAbsolutePath(path)).then(
      ({ size }) => size,
      () => null,
    );
  }

  return {
    getAbsolutePath,
    getSize,
    getDisplayUri: path => pathToFileURL(getAbsolutePath(path)).href,
    async listFiles(directory) {
      if (!existsSync(getAbsolutePath(directory))) {
        return [];
      }
      const entries = await readdir(getAbsolutePath(directory), {
        withFileTypes: true,
      });
      const paths = entries
        .filter(entry => entry.isFile())
        .map(entry => `${directory}/${entry.name}`);
      return Promise.all(
        paths.map(async path => ({
          path,
          sizeBytes: (await getSize(path)) ?? 0,
        })),
      );
    },
    async readBytes(path, maxBytes = Infinity) {
      const file = await open(getAbsolutePath(path));
      try {
        const bytes = new Uint8Array(
          Math.min((await file.stat()).size, maxBytes),
        );
        await file.read(bytes, 0, bytes.length, 0);
        return bytes;
      } finally {
        await file.close();
      }
    },
    writeBytes: async (path, bytes) =>
      writeFile(await prepareDestination(path), bytes),
    async appendFile(sourcePath, destinationPath) {
      const destination = createWriteStream(
        await prepareDestination(destinationPath),
        { flags: 'a' },
      );
      await pipeline(
        createReadStream(getAbsolutePath(sourcePath)),
        destination,
      );
    },
    move: async (sourcePath, destinationPath) =>
      rename(
        getAbsolutePath(sourcePath),
        await prepareDestination(destinationPath),
      ),
    remove: path => rm(getAbsolutePath(path), { recursive: true, force: true }),
    async computeSha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(getAbsolutePath(path)), hash);
      return hash.digest('hex');
    },
    copyExternalFile: async (uri, destinationPath) =>
      copyFile(fileURLToPath(uri), await prepareDestination(destinationPath)),
  };
}
