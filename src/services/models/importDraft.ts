import { z } from 'zod';
import { MAX_MODEL_NAME_LENGTH, MIN_CONTEXT_LENGTH } from '../../types/catalog';
import {
  TASKS,
  type Model,
  type ModelFile,
  type Task,
} from '../../types/model';
import { BYTES_PER_MB } from '../../utils/format';
import { truncateText } from '../../utils/text';
import { isModelTooLarge } from './memoryFit';
import { getModelFilePath, sumFileSizes } from './modelFiles';
import type { ProjectorDescription, WeightsDescription } from './modelHeader';

const DEFAULT_CONTEXT_LENGTH = 4096;
/** The context that the FunctionGemma finetunes were trained with. */
const FUNCTION_GEMMA_CONTEXT_LENGTH = 1024;
/** Compute buffers and the app itself. */
const RUNTIME_OVERHEAD_BYTES = 400 * BYTES_PER_MB;

/** A validated copy of a picked file, in the temporary directory. */
export interface StagedFile {
  path: string;
  fileName: string;
  sizeBytes: number;
}

export interface ImportDraft {
  weights: StagedFile & WeightsDescription;
  projector?: StagedFile & ProjectorDescription;
}

export interface ImportOptions {
  name: string;
  tasks: Task[];
  contextLength: number;
}

export function estimateMinRamMB(
  { weights, projector }: ImportDraft,
  contextLength: number,
): number {
  const fileBytes = weights.sizeBytes + (projector?.sizeBytes ?? 0);
  return Math.ceil(
    (fileBytes +
      weights.kvBytesPerToken * contextLength +
      RUNTIME_OVERHEAD_BYTES) /
      BYTES_PER_MB,
  );
}

export function getMinContextLength({ weights }: ImportDraft): number {
  return Math.min(MIN_CONTEXT_LENGTH, weights.maxContextLength);
}

/** Image and audio need a projector with the matching encoder. */
export function listAllowedTasks({ projector }: ImportDraft): Task[] {
  return TASKS.filter(
    task =>
      (task !== 'image' || projector?.supportsVision) &&
      (task !== 'audio' || projector?.supportsAudio),
  );
}

export function suggestImportOptions(draft: ImportDraft): ImportOptions {
  const { weights } = draft;
  const isFunctionGemma = weights.promptFormat === 'functionGemma';
  const isToolTask = (task: Task): boolean =>
    ['skills', 'actions', 'garden'].includes(task);
  const tasks = listAllowedTasks(draft).filter(
    task => weights.supportsTools || !isToolTask(task),
  );
  return {
    name: truncateText(
      weights.name || weights.fileName.replace(/\.gguf$/i, ''),
      MAX_MODEL_NAME_LENGTH,
    ),
    tasks: isFunctionGemma ? ['actions', 'garden'] : tasks,
    contextLength: Math.min(
      isFunctionGemma ? FUNCTION_GEMMA_CONTEXT_LENGTH : DEFAULT_CONTEXT_LENGTH,
      weights.maxContextLength,
    ),
  };
}

export type ImportProblem = 'name' | 'tasks' | 'contextRange' | 'contextMemory';

/** The rules of the import form. The message of each issue is an ImportProblem. */
export function createImportOptionsSchema(
  draft: ImportDraft,
  totalMemoryBytes: number,
): z.ZodType<ImportOptions> {
  return z.object({
    name: z.string().trim().min(1, 'name').max(MAX_MODEL_NAME_LENGTH, 'name'),
    tasks: z
      .array(z.enum(TASKS))
      .transform(tasks =>
        listAllowedTasks(draft).filter(task => tasks.includes(task)),
      )
      .refine(tasks => tasks.length > 0, 'tasks'),
    contextLength: z
      .int('contextRange')
      .min(getMinContextLength(draft), 'contextRange')
      .max(draft.weights.maxContextLength, 'contextRange')
      .refine(
        length =>
          !isModelTooLarge(
            { minRamMB: estimateMinRamMB(draft, length) },
            totalMemoryBytes,
          ),
        'contextMemory',
      ),
  });
}

export function createImportedModel(
  id: string,
  draft: ImportDraft,
  options: ImportOptions,
  addedAt: string,
): Model {
  const { weights, projector } = draft;
  const fileUri = getModelFilePath(id, 'weights');
  const files: ModelFile[] = [
    { role: 'weights', path: fileUri, sizeBytes: weights.sizeBytes },
  ];
  if (projector !== undefined) {
    files.push({
      role: 'projector',
      path: getModelFilePath(id, 'projector'),
      sizeBytes: projector.sizeBytes,
    });
  }
  return {
    ...options,
    id,
    source: 'imported',
    fileUri,
    files,
    sizeBytes: sumFileSizes(files),
    minRamMB: estimateMinRamMB(draft, options.contextLength),
    supportsThinking: weights.supportsThinking,
    supportsVision: projector?.supportsVision ?? false,
    supportsAudio: projector?.supportsAudio ?? false,
    supportsMtp: false,
    promptFormat: weights.promptFormat,
    license: weights.license,
    state: 'ready',
    downloadProgress: 1,
    addedAt,
  };
}
