import {
  createImportOptionsSchema,
  suggestImportOptions,
} from '../../src/services/models/importDraft';
import { isManifestPending } from '../../src/services/models/modelList';
import type { Model } from '../../src/types/model';
import { formatBytes } from '../../src/utils/format';
import {
  assertNoError,
  queuePickedFile,
  runStoreAction,
  type EvaluationSession,
} from './evaluationSession';

const PROGRESS_STEP_PERCENT = 10;

function getCatalogModel(
  { stores }: EvaluationSession,
  catalogId: string,
): Model {
  const { models } = stores.models.getState();
  const model = models.find(({ id }) => id === catalogId);
  if (model === undefined) {
    throw new Error(
      `${catalogId} is neither a file nor a catalog id. Catalog ids: ${models.map(({ id }) => id).join(', ')}`,
    );
  }
  return model;
}

/** Resolves when the download has finished, has failed, or has run out of retries. */
function waitForDownload(
  session: EvaluationSession,
  catalogId: string,
): Promise<void> {
  let printedPercent = 0;
  return new Promise(resolve => {
    const unsubscribe = session.stores.models.subscribe(checkProgress);
    checkProgress();

    function checkProgress(): void {
      const { download, sizeBytes } = getCatalogModel(session, catalogId);
      const percent =
        (100 *
          (session.stores.models.getState().transfer?.receivedBytes ?? 0)) /
        sizeBytes;
      if (download?.phase !== 'queued') {
        unsubscribe();
        resolve();
      } else if (percent >= printedPercent + PROGRESS_STEP_PERCENT) {
        printedPercent = Math.floor(percent);
        session.printLine(`  ${printedPercent}%`);
      }
    }
  });
}

async function downloadModel(
  session: EvaluationSession,
  catalogId: string,
): Promise<Model> {
  const entry = getCatalogModel(session, catalogId);
  if (entry.state !== 'ready' || isManifestPending(entry)) {
    session.printLine(
      `Downloading ${entry.name} (${formatBytes(entry.sizeBytes)}, licence: ${entry.license})`,
    );
    await runStoreAction(session, () =>
      session.stores.models.getState().startDownload(catalogId),
    );
    await waitForDownload(session, catalogId);
  }
  const model = getCatalogModel(session, catalogId);
  assertNoError(model.error);
  if (model.state !== 'ready') {
    throw new Error(
      `The download ended with state=${model.state}. Run the command again to resume it.`,
    );
  }
  return model;
}

async function importModel(
  session: EvaluationSession,
  weightsPath: string,
): Promise<Model> {
  const { getState } = session.stores.models;
  const { projectorPath, contextLength } = session.options;
  async function pickFile(
    path: string,
    pick: () => Promise<void>,
  ): Promise<void> {
    queuePickedFile(session, path);
    await runStoreAction(session, pick);
    assertNoError(getState().modelImport?.error);
  }

  await pickFile(weightsPath, getState().pickImportWeights);
  if (projectorPath !== undefined) {
    await pickFile(projectorPath, getState().pickImportProjector);
  }
  const draft = getState().modelImport!.draft!;
  const result = createImportOptionsSchema(
    draft,
    session.services.device.totalMemoryBytes,
  ).safeParse({
    ...suggestImportOptions(draft),
    ...(contextLength !== undefined && { contextLength }),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => issue.message).join(', ');
    throw new Error(
      `The import options are invalid: problem=${problems}, maxContextLength=${draft.weights.maxContextLength}`,
    );
  }
  await getState().finishImport(result.data);
  assertNoError(getState().modelImport?.error);
  return getState().models.find(model => model.source === 'imported')!;
}

/** Puts the model into the library the way a user would, and loads it. */
export async function prepareModel(session: EvaluationSession): Promise<Model> {
  const { source } = session.options;
  const model = await ('catalogId' in source
    ? downloadModel(session, source.catalogId)
    : importModel(session, source.weightsPath));
  await session.stores.session.getState().loadModel(model);
  const state = session.stores.session.getState().session;
  assertNoError(state.status === 'failed' ? state.error : null);
  return model;
}
