import { z } from 'zod';
import type { ManifestReference, ModelFile } from '../../types/model';
import { decodeUtf8 } from '../../utils/text';
import { getModelFilePath } from '../models/modelFiles';
import type { DownloadContext } from './downloadContext';

const MAX_MANIFEST_BYTES = 64_000;
const MANIFEST_TIMEOUT_MS = 15_000;
const ROLE_BY_MEDIA_TYPE = new Map<string, ModelFile['role']>([
  ['application/vnd.ollama.image.projector', 'projector'],
  ['application/vnd.ollama.image.draft', 'drafter'],
]);

const manifestSchema = z.object({
  layers: z.array(
    z.object({
      mediaType: z.string(),
      digest: z.string().regex(/^sha256:[0-9a-f]{64}$/),
      size: z.int().nonnegative(),
    }),
  ),
});

/** The layers are blobs of the repository that served the manifest. */
export function parseManifestFiles(
  text: string,
  manifestUrl: string,
  modelId: string,
): ModelFile[] {
  const repositoryUrl = manifestUrl.replace(/\/(manifests|blobs)\/[^/]+$/, '');
  return manifestSchema
    .parse(JSON.parse(text))
    .layers.flatMap(({ mediaType, digest, size }) => {
      const role = ROLE_BY_MEDIA_TYPE.get(mediaType);
      return role === undefined
        ? []
        : {
            role,
            path: getModelFilePath(modelId, role),
            url: `${repositoryUrl}/blobs/${digest}`,
            sizeBytes: size,
            sha256: digest.slice('sha256:'.length),
          };
    });
}

/** The files of the first manifest whose body has the expected digest; empty when there is none. */
export async function fetchManifestFiles(
  context: DownloadContext,
  modelId: string,
  manifest: ManifestReference,
  signal: AbortSignal,
): Promise<ModelFile[]> {
  const { fileSystem } = context.services;
  for (const url of manifest.urls) {
    const destinationPath = context.createTemporaryPath();
    try {
      await context.networkClient.fetchToFile({
        purpose: 'modelDownload',
        url,
        headers: {
          Accept: 'application/vnd.docker.distribution.manifest.v2+json',
        },
        destinationPath,
        maxBytes: MAX_MANIFEST_BYTES,
        timeoutMs: MANIFEST_TIMEOUT_MS,
        signal,
      });
      if (
        (await fileSystem.computeSha256(destinationPath)) === manifest.sha256
      ) {
        return parseManifestFiles(
          decodeUtf8(await fileSystem.readBytes(destinationPath)),
          url,
          modelId,
        );
      }
    } catch (error) {
      // Any failure other than an abort moves on to the next URL. The model's card reports the missing files.
      if (signal.aborted) {
        throw error;
      }
    } finally {
      await fileSystem.remove(destinationPath);
    }
  }
  return [];
}
