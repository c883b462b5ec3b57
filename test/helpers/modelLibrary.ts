import { GENERATED_MODELS } from '../../dev/hosts/devCatalog';
import { parseRange } from '../../dev/hosts/serveFile';
import { createGgufBytes } from '../../dev/standIns/gguf';
import { flushPromises, type TestRuntime } from './testRuntime';
import type { TestServices } from './testServices';

/** Longer than a stall timeout and all retries together. */
const RETRY_WINDOW_MS = 10 * 60_000;

export function getModel({ stores }: TestRuntime, modelId: string) {
  return stores.models.getState().models.find(model => model.id === modelId)!;
}

export function getGeneratedModel(modelId: string) {
  return GENERATED_MODELS.find(({ entry }) => entry.id === modelId)!;
}

/** Starts a download and runs it as far as it gets without a timer. */
export async function startDownload(
  runtime: TestRuntime,
  modelId: string,
  isMeteredAllowed?: boolean,
) {
  await runtime.stores.models
    .getState()
    .startDownload(modelId, isMeteredAllowed);
  await flushPromises();
}

/** Needs fake timers. */
export async function waitForRetries() {
  await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);
  await flushPromises();
}

/** The first byte of each range that was requested from the registry. */
export function getRangeStarts({ transport }: TestServices) {
  return transport.requests
    .filter(request => request.url.includes('/blobs/'))
    .flatMap(request => parseRange(request.headers.Range)?.start ?? []);
}

export const IMPORT_METADATA = {
  'general.architecture': 'llama',
  'general.name': 'Fern 1B',
  'llama.context_length': 8192,
  'tokenizer.chat_template': '{% if enable_thinking %}{% endif %}',
};

export const PROJECTOR_METADATA = {
  'general.architecture': 'clip',
  'clip.has_vision_encoder': true,
};

/** Makes the file chooser return a file next. */
export function queuePickedFile(
  { pickers, fileSystem }: TestServices,
  {
    name = 'fern.gguf',
    bytes = createGgufBytes(IMPORT_METADATA),
    sizeBytes = 700e6,
  } = {},
) {
  pickers.queueResult(fileSystem.addExternalFile(name, bytes, sizeBytes));
}
