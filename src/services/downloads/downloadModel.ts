import type { Model, ModelFile, Transfer } from '../../types/model';
import { sumFileSizes } from '../models/modelFiles';
import { isManifestPending } from '../models/modelList';
import type { DownloadContext } from './downloadContext';
import { downloadFile } from './downloadFile';
import { fetchManifestFiles } from './manifestFiles';

/** Downloads and verifies every file of `model`, those of its manifest last, and resolves with them. */
export async function downloadModel(
  context: DownloadContext,
  model: Model,
  signal: AbortSignal,
  onProgress: (phase: Transfer['phase'], receivedBytes: number) => void,
): Promise<ModelFile[]> {
  let completedBytes = 0;

  async function downloadFiles(files: ModelFile[]): Promise<void> {
    for (const file of files) {
      await downloadFile(context, {
        file,
        laterBytes: Math.max(
          0,
          model.sizeBytes - completedBytes - file.sizeBytes,
        ),
        signal,
        onProgress: (phase, receivedBytes) =>
          onProgress(phase, completedBytes + receivedBytes),
      });
      completedBytes += file.sizeBytes;
    }
  }

  await downloadFiles(model.files);
  if (model.manifest === undefined || !isManifestPending(model)) {
    return model.files;
  }

  const manifestFiles = await fetchManifestFiles(
    context,
    model.id,
    model.manifest,
    signal,
  );
  const files = [...model.files, ...manifestFiles];
  if (manifestFiles.length > 0 && !signal.aborted) {
    context.records.update(model.id, { files, sizeBytes: sumFileSizes(files) });
  }
  await downloadFiles(manifestFiles);
  return files;
}
