import { createI18n } from '../../src/i18n/createI18n';
import {
  createAppStores,
  type AppRuntime,
} from '../../src/store/createAppStores';
import type { Model } from '../../src/types/model';
import {
  createRelaunchServices,
  createTestServices,
  installModel,
  type TestServices,
} from './testServices';

export interface TestRuntime extends AppRuntime {
  services: TestServices;
  engine: TestServices['engine'];
  /** Kills this runtime and starts another on a copy of its disk, which `prepare` may change first. */
  restart(prepare?: (services: TestServices) => void): TestRuntime;
}

const runningRuntimes: AppRuntime[] = [];

afterEach(() => {
  // Not awaited: a test may end while the engine holds a call.
  runningRuntimes.splice(0).forEach(runtime => void runtime.dispose());
});

/** The app's stores and services without React. Disposed after the test. */
export function startRuntime(services = createTestServices()): TestRuntime {
  const runtime = createAppStores(services, createI18n());
  runningRuntimes.push(runtime);
  return {
    ...runtime,
    services,
    engine: services.engine,
    restart(prepare) {
      const nextServices = createRelaunchServices(services);
      void runtime.dispose();
      prepare?.(nextServices);
      return startRuntime(nextServices);
    },
  };
}

export interface ModelSetup {
  services?: TestServices;
  catalogId?: string;
  modelChanges?: Partial<Model>;
}

/** A runtime with one installed and loaded model: Gemma 4 E2B unless `catalogId` differs. */
export async function startRuntimeWithModel({
  services = createTestServices(),
  catalogId,
  modelChanges,
}: ModelSetup = {}) {
  const model = installModel(services, catalogId, modelChanges);
  const runtime = startRuntime(services);
  await runtime.stores.session.getState().loadModel(model);
  return { ...runtime, model };
}

/** The error of the latest notice, if it is one. */
export function getNoticeError({ stores }: Pick<AppRuntime, 'stores'>) {
  const { notice } = stores.notices.getState();
  return notice?.kind === 'error' ? notice.error : undefined;
}

/** Lets all pending promise callbacks run. Works with real and with fake timers. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve =>
    jest.requireActual('node:timers').setImmediate(resolve),
  );
}
