import {
  createNodeStandIns,
  type NodeStandIns,
} from '../../../dev/standIns/createNodeStandIns';
import { createI18n } from '../../../src/i18n/createI18n';
import {
  type AppRuntime,
  createAppStores,
} from '../../../src/store/createAppStores';
import type { Model } from '../../../src/types/model';
import { installModelFiles, type ModelFilePaths } from './modelInstallation';
import {
  addCleanup,
  createTemporaryDirectory,
  createTestEngine,
} from './testEngine';

export interface EngineRuntime extends AppRuntime {
  services: NodeStandIns;
  model: Model;
  /** Ends this runtime, and starts another with a new engine on the same storage and directory. */
  restart(): Promise<EngineRuntime>;
}

/** The preview's stand-ins around the real engine and a temporary directory. */
export function createEngineServices(serverUrl?: string): NodeStandIns {
  const services = createNodeStandIns({
    engine: createTestEngine(),
    rootDirectory: createTemporaryDirectory(),
    serverUrl,
  });
  // The default thread count follows from it.
  services.device.processorCount = 1;
  return services;
}

async function launchRuntime(
  services: NodeStandIns,
  model: Model,
): Promise<EngineRuntime> {
  const runtime = createAppStores(services, createI18n());
  addCleanup(runtime.dispose);
  if (!(await runtime.stores.session.getState().loadModel(model))) {
    throw new Error(`The model did not load: id=${model.id}`);
  }
  return {
    ...runtime,
    services,
    model,
    async restart() {
      await runtime.dispose();
      return launchRuntime({ ...services, engine: createTestEngine() }, model);
    },
  };
}

/** The app's stores with the model loaded. It samples greedily, up to 64 tokens. */
export function startEngineRuntime(
  paths: ModelFilePaths,
  modelChanges?: Partial<Model>,
  services = createEngineServices(),
): Promise<EngineRuntime> {
  const model = installModelFiles(services, paths, modelChanges);
  return launchRuntime(services, model);
}
