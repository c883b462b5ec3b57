import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { KeepAwake } from '../services/device/keepAwake';
import type { PromptCache } from '../services/inference/promptCache';
import type { InferenceRunner, ModelSession } from '../types/inference';
import type { NetworkClient } from '../types/network';
import type { AppServices } from '../types/services';
import type { NoticeState } from './noticeStore';
import type { SettingsState } from './settingsStore';

/** What every store factory is created from. */
export interface StoreContext {
  services: AppServices;
  networkClient: NetworkClient;
  modelSession: ModelSession;
  inference: InferenceRunner;
  promptCache: PromptCache;
  keepAwake: KeepAwake;
  settings: StoreApi<SettingsState>;
  notices: StoreApi<NoticeState>;
  /** For text that leaves React, such as a system notification. */
  translator: i18n;
  /** A new path in the temporary directory. */
  createTemporaryPath(extension?: string): string;
  /** Aborts when the stores are disposed: end timers, subscriptions and running work. */
  disposeSignal: AbortSignal;
}
