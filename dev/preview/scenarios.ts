import { createLoadMarker } from '../../src/services/inference/loadMarker';
import { installModel } from '../samples/installModel';
import { seedSavedWork } from '../samples/seedSavedWork';
import type { StandIns } from '../standIns/createStandIns';

export interface Scenario {
  label: string;
  apply(services: StandIns): unknown;
  /** A scenario with `revert` switches while the app runs; any other restarts it. */
  revert?(services: StandIns): unknown;
}

const INSTALLED_MODEL_IDS = [
  'gemma-4-e2b',
  'qwen-3.5-2b',
  'qwen-3-0.6b',
  'gemma-3-1b',
];
const FAULT_OFFSET_BYTES = 200e6;

function installModels(services: StandIns): void {
  INSTALLED_MODEL_IDS.forEach(id => installModel(services, id));
}

/** Each key is a query parameter of `phone.html`. They apply in this order. */
export const SCENARIOS = {
  library: { label: 'Downloaded models', apply: installModels },
  history: {
    label: 'Models and saved work',
    async apply(services) {
      installModels(services);
      await seedSavedWork(services);
    },
  },
  offline: {
    label: 'Offline',
    apply: ({ network }) => network.setStatus({ isOnline: false }),
    revert: ({ network }) => network.setStatus({ isOnline: true }),
  },
  metered: {
    label: 'Mobile data',
    apply: ({ network }) => network.setStatus({ isMetered: true }),
    revert: ({ network }) => network.setStatus({ isMetered: false }),
  },
  ios: { label: 'iOS', apply: ({ device }) => (device.platform = 'ios') },
  lowMemory: {
    label: '4 GB of memory',
    apply: ({ device }) => (device.totalMemoryBytes = 4e9),
  },
  lowStorage: {
    label: 'Low storage',
    apply: ({ fileSystem }) => fileSystem.setFreeBytes(900e6),
  },
  deniedPermissions: {
    label: 'Permissions denied',
    apply: ({ permissions }) =>
      (permissions.results = {
        camera: 'denied',
        photos: 'denied',
        microphone: 'denied',
        calendar: 'denied',
      }),
  },
  noCamera: {
    label: 'No camera',
    apply: ({ camera }) => (camera.isAvailable = false),
  },
  slowLoad: {
    label: 'Loading takes two minutes',
    apply: ({ engine }) => (engine.delays.loadMs = 120_000),
  },
  loadFailure: {
    label: 'First load fails',
    apply: ({ engine }) => engine.failNext('load'),
  },
  interruptedLoad: {
    label: 'Crashed while loading',
    apply(services) {
      const { id } = installModel(services);
      createLoadMarker(services.storage).write({
        modelId: id,
        settings: { backend: 'gpu', threadCount: 4, contextLength: 4096 },
      });
    },
  },
  replyFailure: {
    label: 'First reply fails',
    apply: ({ engine }) => engine.failNext('generate'),
  },
  droppedConnection: {
    label: 'First download drops',
    apply: ({ transport }) =>
      transport.addFault({ kind: 'drop', offsetBytes: FAULT_OFFSET_BYTES }),
  },
  wrongChecksum: {
    label: 'First download is corrupt',
    apply: ({ transport }) =>
      transport.addFault({
        kind: 'wrongChecksum',
        offsetBytes: FAULT_OFFSET_BYTES,
      }),
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
