import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../types/services';
import { createActionStore, type ActionState } from './actionStore';
import type { BenchmarkState } from './benchmark/benchmarkState';
import { createBenchmarkStore } from './benchmark/benchmarkStore';
import type { ConversationState } from './conversation/conversationState';
import { createConversationStore } from './conversation/conversationStore';
import { createStoreContext } from './createStoreContext';
import { createGardenStore, type GardenStoreState } from './gardenStore';
import type { ModelState } from './model/modelState';
import { createModelStore } from './model/modelStore';
import type { NetworkLogState } from './networkLogStore';
import type { NoticeState } from './noticeStore';
import { createPhotoStore, type PhotoState } from './photoStore';
import { createPromptLabStore, type PromptLabState } from './promptLabStore';
import { createSessionStore, type SessionStoreState } from './sessionStore';
import type { SettingsState } from './settingsStore';
import { createSkillStore, type SkillState } from './skill/skillStore';
import { createStorageStore, type StorageState } from './storageStore';
import type { StoreContext } from './storeContext';
import type { TranscriptState } from './transcript/transcriptState';
import { createTranscriptStore } from './transcript/transcriptStore';

export interface AppStores {
  notices: StoreApi<NoticeState>;
  settings: StoreApi<SettingsState>;
  networkLog: StoreApi<NetworkLogState>;
  storage: StoreApi<StorageState>;
  session: StoreApi<SessionStoreState>;
  models: StoreApi<ModelState>;
  benchmark: StoreApi<BenchmarkState>;
  chatConversation: StoreApi<ConversationState>;
  imageConversation: StoreApi<ConversationState>;
  skillsConversation: StoreApi<ConversationState>;
  photo: StoreApi<PhotoState>;
  skills: StoreApi<SkillState>;
  promptLab: StoreApi<PromptLabState>;
  transcripts: StoreApi<TranscriptState>;
  actions: StoreApi<ActionState>;
  garden: StoreApi<GardenStoreState>;
}

/** One run of the app's logic, from launch until `dispose`. */
export interface AppRuntime {
  stores: AppStores;
  context: StoreContext;
  /** Stops all work, releases the model and ignores later writes to storage. */
  dispose(): Promise<void>;
}

export function createAppStores(
  services: AppServices,
  translator: i18n,
): AppRuntime {
  const disposal = new AbortController();
  const { context, networkLog } = createStoreContext(
    services,
    translator,
    disposal.signal,
  );
  const skills = createSkillStore(context);
  const chatConversation = createConversationStore(context, 'chat');
  const imageConversation = createConversationStore(context, 'image');
  const skillsConversation = createConversationStore(context, 'skills', () =>
    skills.getState().createToolProvider(),
  );
  const transcripts = createTranscriptStore(context);
  const stores: AppStores = {
    notices: context.notices,
    settings: context.settings,
    networkLog,
    storage: createStorageStore(
      context,
      [chatConversation, imageConversation, skillsConversation],
      transcripts,
    ),
    session: createSessionStore(context),
    models: createModelStore(context),
    benchmark: createBenchmarkStore(context),
    chatConversation,
    imageConversation,
    photo: createPhotoStore(context, imageConversation),
    skillsConversation,
    skills,
    promptLab: createPromptLabStore(context),
    transcripts,
    actions: createActionStore(context),
    garden: createGardenStore(context),
  };
  return {
    stores,
    context,
    dispose() {
      disposal.abort();
      return context.modelSession.unload();
    },
  };
}
