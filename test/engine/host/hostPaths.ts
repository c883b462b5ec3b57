import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// tsx defines __filename, but no usable __dirname, in a file that an .mts file imports.
export const PROJECT_DIRECTORY = resolve(__filename, '../../../..');
export const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/engine');
export const ADDON_PATH = join(CACHE_DIRECTORY, 'llama_rn_host.node');

export function listFiles(directory: string): string[] {
  return readdirSync(directory)
    .sort()
    .map(name => join(directory, name));
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}

export function hashFiles(paths: string[]): string {
  return hashText(paths.map(path => readFileSync(path, 'utf8')).join('\0'));
}
