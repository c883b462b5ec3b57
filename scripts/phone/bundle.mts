import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { getLinkedPackages } from './autolinking.mts';
import {
  assertEmpty,
  OUTPUT_DIRECTORY,
  readText,
  runReactNativeCommand,
  type PhonePlatform,
} from './project.mts';

const MAX_BUNDLE_BYTES = 7_000_000;
const METRO_WORKER_COUNT = 2;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|bench|scripts)\/|^src\/.*__tests__|^node_modules\/(react-native-web|react-dom)\//;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function checkModules(platform: PhonePlatform, sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readText(sourceMapPath),
  );
  const modulePaths = sources.map(source => relative('.', source));
  assertEmpty(
    modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path)),
    'Development modules in the bundle',
  );
  assertEmpty(
    getLinkedPackages(platform).filter(
      name =>
        !modulePaths.some(path => path.startsWith(`node_modules/${name}/`)),
    ),
    'Linked native packages that the bundle never imports',
  );
}

function formatMegabytes(path: string): string {
  return `${(statSync(path).size / 1_000_000).toFixed(2)} MB`;
}

export function checkBundle(platform: PhonePlatform): void {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${directory}/index.bundle`;
  const bytecodePath = `${directory}/index.hbc`;
  mkdirSync(directory, { recursive: true });
  runReactNativeCommand('bundle', {
    platform,
    dev: false,
    minify: true,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': directory,
    'max-workers': METRO_WORKER_COUNT,
  });
  execFileSync(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `     ${platform}: ${formatMegabytes(bundlePath)} minified, ${formatMegabytes(bytecodePath)} as bytecode`,
  );

  assert.ok(
    statSync(bundlePath).size < MAX_BUNDLE_BYTES,
    `The bundle exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
  );
  checkModules(platform, `${bundlePath}.map`);
}
