import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { createKeepAwake } from '../services/device/keepAwake';
import { createCallQueue } from '../services/inference/callQueue';
import { createInferenceRunner } from '../services/inference/inferenceRunner';
import { applyLifecyclePolicy } from '../services/inference/lifecyclePolicy';
import { createModelSession } from '../services/inference/modelSession';
import { createPromptCache } from '../services/inference/promptCache';
import { createNetworkClient } from '../services/network/networkClient';
import { createNetworkLog } from '../services/network/networkLog';
import { openAppStorage } from '../services/storage/appStorage';
import { createTemporaryFiles } from '../services/storage/temporaryFiles';
import type { AppServices } from '../types/services';
import { subscribeToAbort } from '../utils/abort';
import { createNetworkLogStore, type NetworkLogState } from './networkLogStore';
import { createNoticeStore } from './noticeStore';
import { createSettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';

/** Builds the services that all features share. */
export function createStoreContext(
  deviceServices: AppServices,
  translator: i18n,
  disposeSignal: AbortSignal,
): { context: StoreContext; networkLog: StoreApi<NetworkLogState> } {
  const services = {
    ...deviceServices,
    storage: openAppStorage(deviceServices.storage, disposeSignal),
  };
  const notices = createNoticeStore();
  const settings = createSettingsStore(services, notices);
  const keepAwake = createKeepAwake(services.display);
  const networkLog = createNetworkLog(services);

  const temporaryFiles = createTemporaryFiles(services);
  temporaryFiles
    .removeFilesOfEarlierLaunches()
    .catch(notices.getState().showError);

  const queue = createCallQueue();
  const modelSession = createModelSession(services, queue, settings.getState);
  const promptCache = createPromptCache(services);
  subscribeToAbort(
    disposeSignal,
    applyLifecyclePolicy(services.lifecycle, queue, modelSession),
  );

  return {
    context: {
      services,
      networkClient: createNetworkClient(
        services,
        networkLog,
        temporaryFiles.createPath,
      ),
      modelSession,
      inference: createInferenceRunner({
        services,
        queue,
        modelSession,
        promptCache,
        keepAwake,
      }),
      promptCache,
      keepAwake,
      settings,
      notices,
      translator,
      createTemporaryPath: temporaryFiles.createPath,
      disposeSignal,
    },
    networkLog: createNetworkLogStore(networkLog),
  };
}
