import type { StoreApi } from 'zustand/vanilla';
import { createDownloadManager } from '../../services/downloads/downloadManager';
import { assertMemoryFit } from '../../services/models/memoryFit';
import { isManifestPending } from '../../services/models/modelList';
import type { ModelRecords } from '../../services/models/modelRecords';
import type { Model } from '../../types/model';
import { subscribeToAbort } from '../../utils/abort';
import type { StoreContext } from '../storeContext';
import type { DownloadSlice, ModelState } from './modelState';
import { createTransferKeepAlive } from './transferKeepAlive';

export function createDownloadSlice(
  context: StoreContext,
  records: ModelRecords,
  { setState, getState }: StoreApi<ModelState>,
): DownloadSlice {
  const {
    services,
    modelSession,
    promptCache,
    settings,
    translator,
    disposeSignal,
  } = context;
  const { showError, showNotice } = context.notices.getState();
  const updateKeepAlive = createTransferKeepAlive(context);

  function announceReadyModel(model: Model): void {
    const key = isManifestPending(model)
      ? 'models:download.readyForText'
      : 'models:download.ready';
    showNotice(
      isManifestPending(model) ? 'info' : 'success',
      translator.t(key, { name: model.name }),
    );
  }

  const downloads = createDownloadManager(
    { ...context, records },
    {
      onTransfer(transfer) {
        updateKeepAlive(
          transfer,
          transfer === null ? undefined : records.get(transfer.modelId),
        );
        setState({ transfer });
      },
      onReady: announceReadyModel,
      onError: showError,
    },
    disposeSignal,
  );
  subscribeToAbort(
    disposeSignal,
    services.network.subscribe(network => setState({ network })),
  );

  async function enqueueDownload(
    modelId: string,
    isMeteredAllowed?: boolean,
  ): Promise<void> {
    const record = records.get(modelId);
    // The catalog comes first: a refresh may have corrected the entry of a failed download.
    const model =
      getState().catalogModels.find(({ id }) => id === modelId) ?? record;
    if (model !== undefined) {
      assertMemoryFit(model, services.device.totalMemoryBytes);
      await downloads.enqueueDownload(
        model,
        isMeteredAllowed ?? record?.download?.isMeteredAllowed ?? false,
      );
    }
  }

  async function removeModel(modelId: string): Promise<void> {
    const session = modelSession.getState();
    const isInUse = session.status !== 'idle' && session.model.id === modelId;
    // The model's files go first: on a full disk, the writes below need their space.
    await downloads.removeModel(
      modelId,
      isInUse ? modelSession.unload() : undefined,
    );
    await promptCache.removeModel(modelId);
    settings.getState().setEngineOverrides(modelId, null);
    settings.getState().setModelParams(modelId, null);
  }

  return {
    transfer: null,
    network: services.network.getStatus(),
    startDownload: (modelId, isMeteredAllowed) =>
      enqueueDownload(modelId, isMeteredAllowed).catch(showError),
    pauseDownload: modelId => downloads.pauseDownload(modelId).catch(showError),
    cancelDownload: modelId =>
      downloads.cancelDownload(modelId).catch(showError),
    deleteModel: modelId => removeModel(modelId).catch(showError),
  };
}
