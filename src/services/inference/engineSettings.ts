import type { EngineSettings } from '../../types/engine';
import type { Model } from '../../types/model';
import type { DeviceInformation } from '../../types/platform';
import type { Settings } from '../../types/settings';

const MAX_DEFAULT_THREAD_COUNT = 4;

/** A null `threadCount` stands for the default, which needs a native call to resolve. */
export type RequestedSettings = Omit<EngineSettings, 'threadCount'> & {
  threadCount: number | null;
};

/** Phones pair a few fast cores with slow ones, and a thread on a slow core delays all the others. */
export function getDefaultThreadCount(processorCount: number): number {
  return Math.min(MAX_DEFAULT_THREAD_COUNT, processorCount);
}

export function getRequestedSettings(
  model: Model,
  settings: Settings,
): RequestedSettings {
  return {
    backend: settings.backend,
    threadCount: settings.threadCount,
    contextLength: model.contextLength,
    ...settings.engineOverridesByModel[model.id],
  };
}

export async function resolveThreadCount(
  { threadCount }: RequestedSettings,
  device: DeviceInformation,
): Promise<number> {
  return threadCount ?? getDefaultThreadCount(await device.getProcessorCount());
}
