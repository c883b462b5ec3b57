import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export type PhonePlatform = 'android' | 'ios';

export const APPLICATION_ID = 'app.cloche';
export const OUTPUT_DIRECTORY = 'output/phone';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export const packageManifest: {
  version: string;
  dependencies: Record<string, string>;
} = JSON.parse(readText('package.json'));

export function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

export function assertFileContains(path: string, expectedText: string): void {
  assert.ok(
    readText(path).includes(expectedText),
    `${path} must contain: ${expectedText}`,
  );
}

export function assertEmpty(items: string[], description: string): void {
  assert.ok(items.length === 0, `${description}: ${items.join(', ')}`);
}

/** Returns the command's standard output. */
export function runReactNativeCommand(
  command: string,
  options: Record<string, string | number | boolean> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    },
  );
}
