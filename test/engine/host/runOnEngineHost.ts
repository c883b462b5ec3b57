import type * as EngineModule from '../../../src/native/engine/llamaEngine';
import { buildAddon } from './buildAddon';
import { installLlamaBindings } from './hostAddon';

/** llama.rn imports these two members, and calls neither once its bindings are installed. */
function replaceReactNative(): void {
  const path = require.resolve('react-native');
  const exports = {
    Platform: { OS: process.platform },
    TurboModuleRegistry: { get: () => null },
  };
  require.cache[path] = { id: path, loaded: true, exports } as NodeJS.Module;
}

/**
 * Runs `main` with the phone's engine adapter in a plain Node script, building
 * the addon first when needed. llama.rn can be imported only inside `main`.
 */
export async function runOnEngineHost<Result>(
  main: (engineModule: typeof EngineModule) => Promise<Result>,
): Promise<Result> {
  await buildAddon();
  replaceReactNative();
  installLlamaBindings();
  // Node reports a fatal error through C's stderr, which now goes to the engine's log.
  process.on('uncaughtExceptionMonitor', error => console.error(error));
  // A pending native call does not keep the event loop alive.
  const keepAliveTimer = setInterval(() => {}, 60_000);
  try {
    return await main(require('../../../src/native/engine/llamaEngine'));
  } finally {
    clearInterval(keepAliveTimer);
  }
}
