import { constants, existsSync, mkdtempSync, statSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

export const containerDirectory = mkdtempSync(join(tmpdir(), 'cloche app '));

function rejectExisting(path) {
  if (existsSync(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
}

/** blob-util's file functions on a real directory, each with the stricter behaviour of the two platforms. */
export const fs = {
  dirs: {
    DocumentDir: `${containerDirectory}/Documents`,
    CacheDir: `${containerDirectory}/Caches`,
  },
  exists: async path => existsSync(path),
  isDir: async path => existsSync(path) && statSync(path).isDirectory(),
  ls: path => disk.readdir(path),
  unlink: path => disk.rm(path, { recursive: true }),
  cp: (source, destination) =>
    disk.copyFile(source, destination, constants.COPYFILE_EXCL),
  readFile: (path, encoding) => disk.readFile(path, encoding),
  appendFile: async (path, source) =>
    disk.appendFile(path, await disk.readFile(source)),
  slice: async (source, destination, start, end) =>
    disk.writeFile(
      destination,
      (await disk.readFile(source)).subarray(start, end),
    ),
  async mkdir(path) {
    rejectExisting(path);
    await disk.mkdir(path, { recursive: true });
  },
  async mv(source, destination) {
    rejectExisting(destination);
    await disk.rename(source, destination);
  },
  async writeFile(path, data, encoding) {
    await disk.mkdir(join(path, '..'), { recursive: true });
    await disk.writeFile(path, data, encoding);
  },
  async stat(path) {
    const stats = await disk.stat(path);
    return {
      filename: basename(path),
      size: stats.size,
      type: stats.isFile() ? 'file' : 'directory',
    };
  },
};

export const ios = { excludeFromBackupKey: jest.fn() };

export function removeContainer() {
  return disk.rm(containerDirectory, { recursive: true, force: true });
}
