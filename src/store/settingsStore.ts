import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStoredValue } from '../services/storage/storedValue';
import type { EngineSettings } from '../types/engine';
import type { GenerationParams } from '../types/model';
import type { AppServices } from '../types/services';
import { settingsSchema, type Settings } from '../types/settings';
import type { NoticeState } from './noticeStore';
import { reportFailure } from './reportFailure';

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
  /** Null restores the model's recommended values. */
  setModelParams(modelId: string, params: GenerationParams | null): void;
  /** Null makes the model follow the general settings again. */
  setEngineOverrides(
    modelId: string,
    overrides: Partial<EngineSettings> | null,
  ): void;
}

function replaceEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  const { [key]: replacedValue, ...otherEntries } = record;
  return value === null ? otherEntries : { ...otherEntries, [key]: value };
}

export function createSettingsStore(
  services: AppServices,
  notices: StoreApi<NoticeState>,
): StoreApi<SettingsState> {
  const storedSettings = createStoredValue(
    services.storage,
    'settings',
    settingsSchema,
  );
  const defaults: Settings = {
    themeMode: 'system',
    // Android's OpenCL backend is Adreno-only and has produced wrong output.
    backend: services.device.platform === 'ios' ? 'gpu' : 'cpu',
    threadCount: null,
    catalogUrl: null,
    isThinkingEnabled: false,
    systemPrompt: '',
    paramsByModel: {},
    engineOverridesByModel: {},
  };

  return createStore<SettingsState>((set, get) => ({
    ...(storedSettings.read() ?? defaults),
    updateSettings(changes) {
      set(changes);
      reportFailure(notices, () =>
        storedSettings.write(settingsSchema.parse(get())),
      );
    },
    setModelParams(modelId, params) {
      get().updateSettings({
        paramsByModel: replaceEntry(get().paramsByModel, modelId, params),
      });
    },
    setEngineOverrides(modelId, overrides) {
      get().updateSettings({
        engineOverridesByModel: replaceEntry(
          get().engineOverridesByModel,
          modelId,
          overrides,
        ),
      });
    },
  }));
}
