import type { StoreApi } from 'zustand/vanilla';
import type {
  ImportDraft,
  StagedFile,
} from '../../services/models/importDraft';
import {
  saveImportedModel,
  stageProjector,
  stageWeights,
} from '../../services/models/modelImport';
import type { ModelRecords } from '../../services/models/modelRecords';
import type { ExternalFile } from '../../types/media';
import { toAppError } from '../../utils/appError';
import type { StoreContext } from '../storeContext';
import type { ImportSlice, ModelState } from './modelState';

export function createImportSlice(
  context: StoreContext,
  records: ModelRecords,
  { setState, getState }: StoreApi<ModelState>,
): ImportSlice {
  const { services, translator, keepAwake } = context;
  const { showError, showNotice } = context.notices.getState();
  const importContext = { ...context, records };
  let isPicking = false;

  function getDraft(): ImportDraft | null {
    return getState().modelImport?.draft ?? null;
  }

  function showDraft(draft: ImportDraft | null, cause?: unknown): void {
    setState({
      modelImport: {
        draft,
        copyingFileName: null,
        error: cause === undefined ? null : toAppError(cause),
      },
    });
  }

  function removeStagedFile(file: StagedFile | undefined): void {
    if (file !== undefined) {
      services.fileSystem.remove(file.path).catch(showError);
    }
  }

  async function stagePickedFile<Staged extends StagedFile>(
    stage: (file: ExternalFile) => Promise<Staged>,
    createDraft: (stagedFile: Staged) => ImportDraft,
  ): Promise<void> {
    if (isPicking) {
      return;
    }
    isPicking = true;
    const file = await services.pickers.pickModelFile().finally(() => {
      isPicking = false;
    });
    if (file === null) {
      return;
    }
    const progress = {
      draft: getDraft(),
      copyingFileName: file.name,
      error: null,
    };
    setState({ modelImport: progress });
    const releaseKeepAwake = keepAwake.acquire();
    // A native copy cannot be aborted, so a discarded import is noticed only when the copy ends.
    const isDiscarded = (): boolean => getState().modelImport !== progress;
    try {
      const stagedFile = await stage(file);
      if (isDiscarded()) {
        removeStagedFile(stagedFile);
      } else {
        showDraft(createDraft(stagedFile));
      }
    } catch (error) {
      if (!isDiscarded()) {
        showDraft(progress.draft, error);
      }
    } finally {
      releaseKeepAwake();
    }
  }

  return {
    modelImport: null,
    pickImportWeights: () =>
      stagePickedFile(
        file => stageWeights(importContext, file),
        weights => ({ weights }),
      ).catch(showError),
    async pickImportProjector() {
      const draft = getDraft();
      if (draft !== null) {
        await stagePickedFile(
          file => stageProjector(importContext, file),
          projector => ({ ...draft, projector }),
        ).catch(showError);
      }
    },
    removeImportProjector() {
      const draft = getDraft();
      if (draft !== null) {
        removeStagedFile(draft.projector);
        showDraft({ weights: draft.weights });
      }
    },
    async finishImport(options) {
      const draft = getDraft();
      if (draft === null) {
        return;
      }
      setState({ modelImport: null });
      try {
        const { name } = await saveImportedModel(importContext, draft, options);
        showNotice('success', translator.t('models:download.ready', { name }));
      } catch (error) {
        [draft.weights, draft.projector].forEach(removeStagedFile);
        showDraft(null, error);
      }
    },
    discardImport() {
      const draft = getDraft();
      [draft?.weights, draft?.projector].forEach(removeStagedFile);
      setState({ modelImport: null });
    },
  };
}
