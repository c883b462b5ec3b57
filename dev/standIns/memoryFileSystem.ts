import { Buffer } from 'buffer';
import type { ExternalFile } from '../../src/types/media';
import type { FileSystem, StorageCapacity } from '../../src/types/platform';
import { computeSha256, concatBytes, toBytes } from './bytes';

interface MemoryFile {
  bytes: Uint8Array;
  /** May exceed `bytes.length`, so that a few bytes stand for a file of gigabytes. */
  sizeBytes: number;
}

export interface MemoryFileSystem extends FileSystem {
  writeBytes(
    path: string,
    bytes: Uint8Array,
    sizeBytes?: number,
  ): Promise<void>;
  /** `writeBytes` without a promise, for seeding. */
  putFile(path: string, content: string | Uint8Array, sizeBytes?: number): void;
  /** Sorted paths of all files, or of those below `directory`. */
  getPaths(directory?: string): string[];
  /** Creates a file outside the app's directory, for a picker to return. */
  addExternalFile(
    name: string,
    content: string | Uint8Array,
    sizeBytes?: number,
  ): ExternalFile;
  getCapacity(): StorageCapacity;
  /** A write that needs more than the free space rejects with ENOSPC. */
  setFreeBytes(freeBytes: number): void;
  /** Moves the app's directory, as an iOS update does. */
  moveRoot(rootDirectory: string): void;
  /** Throws for a path outside the current root directory. */
  getRelativePath(absolutePath: string): string;
  /** An independent copy of the disk. */
  clone(): MemoryFileSystem;
}

const TOTAL_BYTES = 128e9;

export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, MemoryFile>();
  const externalFiles = new Map<string, MemoryFile>();
  const displayUris = new WeakMap<MemoryFile, string>();
  let rootDirectory = '/data/app.cloche/files';
  let availableBytes = 48e9;

  function getFreeBytes(): number {
    return [...files.values()].reduce(
      (freeBytes, file) => freeBytes - file.sizeBytes,
      availableBytes,
    );
  }

  function getFile(path: string, source = files): MemoryFile {
    const file = source.get(path);
    if (file === undefined) {
      throw new Error(`ENOENT: no file at path=${path}`);
    }
    return file;
  }

  function putFile(
    path: string,
    content: string | Uint8Array,
    sizeBytes?: number,
  ): void {
    if (/^\/|^\w+:|(^|\/)\.\.(\/|$)/.test(path)) {
      throw new Error(
        `Expected a path inside the app's directory: path=${path}`,
      );
    }
    const bytes = toBytes(content).slice();
    const file = { bytes, sizeBytes: sizeBytes ?? bytes.length };
    if (file.sizeBytes - (files.get(path)?.sizeBytes ?? 0) > getFreeBytes()) {
      throw new Error(`ENOSPC: no space left on device for path=${path}`);
    }
    files.set(path, file);
  }

  function getPaths(directory?: string): string[] {
    return [...files.keys()]
      .filter(
        path => directory === undefined || path.startsWith(`${directory}/`),
      )
      .sort();
  }

  return {
    putFile,
    getPaths,
    getAbsolutePath: path => `${rootDirectory}/${path}`,
    getRelativePath(absolutePath) {
      if (!absolutePath.startsWith(`${rootDirectory}/`)) {
        throw new Error(
          `ENOENT: path=${absolutePath} is outside rootDirectory=${rootDirectory}`,
        );
      }
      return absolutePath.slice(rootDirectory.length + 1);
    },
    getDisplayUri(path) {
      const file = files.get(path);
      if (file === undefined) {
        return `file://${rootDirectory}/${path}`;
      }
      // A browser detects the format of a raster image from its content.
      const uri =
        displayUris.get(file) ??
        `data:image/jpeg;base64,${Buffer.from(file.bytes).toString('base64')}`;
      displayUris.set(file, uri);
      return uri;
    },
    getSize: async path => files.get(path)?.sizeBytes ?? null,
    listFiles: async directory =>
      getPaths(directory)
        .filter(path => !path.includes('/', directory.length + 1))
        .map(path => ({ path, sizeBytes: getFile(path).sizeBytes })),
    readBytes: async (path, maxBytes) => getFile(path).bytes.slice(0, maxBytes),
    writeBytes: async (path, bytes, sizeBytes) =>
      putFile(path, bytes, sizeBytes),
    async appendFile(sourcePath, destinationPath) {
      const source = getFile(sourcePath);
      const { bytes = new Uint8Array(), sizeBytes = 0 } =
        files.get(destinationPath) ?? {};
      putFile(
        destinationPath,
        concatBytes(bytes, source.bytes),
        sizeBytes + source.sizeBytes,
      );
    },
    async move(sourcePath, destinationPath) {
      const file = getFile(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, file);
    },
    remove: async path =>
      [path, ...getPaths(path)].forEach(filePath => files.delete(filePath)),
    computeSha256: async path => computeSha256(getFile(path).bytes),
    async copyExternalFile(uri, destinationPath) {
      const { bytes, sizeBytes } = getFile(uri, externalFiles);
      putFile(destinationPath, bytes, sizeBytes);
    },
    addExternalFile(name, content, sizeBytes) {
      const bytes = toBytes(content);
      const file = { bytes, sizeBytes: sizeBytes ?? bytes.length };
      const uri = `content://documents/${externalFiles.size + 1}`;
      externalFiles.set(uri, file);
      return { uri, name, sizeBytes: file.sizeBytes };
    },
    getCapacity: () => ({ freeBytes: getFreeBytes(), totalBytes: TOTAL_BYTES }),
    setFreeBytes(freeBytes) {
      availableBytes += freeBytes - getFreeBytes();
    },
    moveRoot(directory) {
      rootDirectory = directory;
    },
    clone() {
      const copy = createMemoryFileSystem();
      copy.setFreeBytes(availableBytes);
      copy.moveRoot(rootDirectory);
      files.forEach(({ bytes, sizeBytes }, path) =>
        copy.putFile(path, bytes, sizeBytes),
      );
      return copy;
    },
  };
}
