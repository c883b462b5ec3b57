import { devNull } from 'node:os';
import { ADDON_PATH } from './hostPaths';

interface HostAddon {
  /** Defines llama.rn's JSI functions on `globalObject`, as its native module does on a phone. */
  installBindings(globalObject: object): void;
  /** Appends the engine's further log output to the file at `path`. */
  redirectLog(path: string): void;
}

/** Sends the engine's log to `path`; by default to ENGINE_LOG, or nowhere. */
export function redirectNativeLog(
  path = process.env.ENGINE_LOG ?? devNull,
): void {
  (require(ADDON_PATH) as HostAddon).redirectLog(path);
}

export function installLlamaBindings(): void {
  redirectNativeLog();
  (require(ADDON_PATH) as HostAddon).installBindings(globalThis);
}
