import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { runWithFileLock } from './fileLock';
import {
  ADDON_PATH,
  CACHE_DIRECTORY,
  hashFiles,
  listFiles,
  PROJECT_DIRECTORY,
} from './hostPaths';

const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'test/engine/host/addon');
const KEY_PATH = join(CACHE_DIRECTORY, 'addon.key');

function getPackageDirectory(name: string): string {
  return join(PROJECT_DIRECTORY, 'node_modules', name);
}

function getVersionKey(): string {
  return ['llama.rn', 'react-native']
    .map(name => {
      const manifestPath = join(getPackageDirectory(name), 'package.json');
      const { version } = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
      return `${name}-${version}`;
    })
    .join('-');
}

function getBuildKey(): string {
  const patchPaths = listFiles(join(PROJECT_DIRECTORY, 'patches')).filter(
    path => basename(path).startsWith('llama.rn'),
  );
  const sourceHash = hashFiles([...patchPaths, ...listFiles(SOURCE_DIRECTORY)]);
  return [getVersionKey(), process.platform, process.arch, sourceHash].join();
}

function isBuilt(key: string): boolean {
  return (
    [ADDON_PATH, KEY_PATH].every(fs.existsSync) &&
    fs.readFileSync(KEY_PATH, 'utf8') === key
  );
}

function runCmake(args: string[]): void {
  const { error, status } = spawnSync('cmake', args, { stdio: 'inherit' });
  if (status !== 0) {
    throw new Error(
      `cmake ${args[0]} failed (${error?.message ?? `status=${status}`}). The engine host needs CMake and a C++20 compiler.`,
    );
  }
}

function compileAddon(): void {
  // One directory per version pair: after a patch or source change the build is incremental.
  const buildDirectory = join(CACHE_DIRECTORY, `build-${getVersionKey()}`);
  runCmake([
    ...['-S', SOURCE_DIRECTORY, '-B', buildDirectory],
    `-DLLAMA_RN_DIRECTORY=${getPackageDirectory('llama.rn')}`,
    `-DREACT_NATIVE_DIRECTORY=${getPackageDirectory('react-native')}`,
    `-DNODE_INCLUDE_DIRECTORY=${resolve(process.execPath, '../../include/node')}`,
  ]);
  const jobCount = Math.max(1, availableParallelism() - 1);
  runCmake(['--build', buildDirectory, '--parallel', String(jobCount)]);

  // A rename leaves the previous file intact for a process that has it loaded.
  const temporaryPath = `${ADDON_PATH}.tmp`;
  fs.copyFileSync(join(buildDirectory, basename(ADDON_PATH)), temporaryPath);
  fs.renameSync(temporaryPath, ADDON_PATH);
}

/** Does nothing when the addon matches the installed versions, the patch and its sources. */
export async function buildAddon(): Promise<void> {
  const key = getBuildKey();
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await runWithFileLock(join(CACHE_DIRECTORY, 'build.lock'), () => {
    if (!isBuilt(key)) {
      compileAddon();
      fs.writeFileSync(KEY_PATH, key);
    }
  });
}
