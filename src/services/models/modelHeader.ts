import ENGINE_ARCHITECTURES from '../../data/architectures.json';
import type { Model } from '../../types/model';
import { AppError } from '../../utils/appError';

/** GGUF metadata, with every value as a string. */
export type GgufHeader = Record<string, string>;

const DEFAULT_MAX_CONTEXT_LENGTH = 4096;
/** The KV cache holds float16 values. */
const KV_BYTES_PER_ELEMENT = 2;
const THINKING_TEMPLATE_PATTERN =
  /enable_thinking|<think>|<\|think\|>|<\|channel>thought/;
const EMBEDDING_ARCHITECTURE_PATTERN = /bert|embed|t5encoder/;
const DRAFTER_ARCHITECTURE_PATTERN = /-assistant$|^eagle3$|^dflash$/;

export interface WeightsDescription {
  /** Empty when the header has none. */
  name: string;
  architecture: string;
  maxContextLength: number;
  kvBytesPerToken: number;
  supportsThinking: boolean;
  supportsTools: boolean;
  promptFormat: Model['promptFormat'];
  license?: string;
}

export interface ProjectorDescription {
  supportsVision: boolean;
  supportsAudio: boolean;
}

/** Reads a number or a per-layer array such as "[8, 8, 0]". */
function readNumbers(header: GgufHeader, key: string): number[] {
  return (header[key]?.match(/-?\d+/g) ?? []).map(Number);
}

/** An upper bound: it counts layers that share a cache, and the engine keeps sliding-window layers at full length. */
function computeKvBytesPerToken(
  header: GgufHeader,
  architecture: string,
): number {
  const readMaximum = (key: string): number =>
    Math.max(0, ...readNumbers(header, `${architecture}.${key}`));
  const headCount = readMaximum('attention.head_count');
  if (headCount === 0) {
    return 0;
  }
  const kvHeadCount = readMaximum('attention.head_count_kv') || headCount;
  const keyLength =
    readMaximum('attention.key_length') ||
    readMaximum('embedding_length') / headCount;
  const valueLength = readMaximum('attention.value_length') || keyLength;
  return (
    readMaximum('block_count') *
    kvHeadCount *
    (keyLength + valueLength) *
    KV_BYTES_PER_ELEMENT
  );
}

/** Throws a different error for each kind of GGUF file that cannot run as a model. */
function assertRunnable(header: GgufHeader, architecture: string): void {
  const detail = `architecture=${architecture}`;
  const [splitCount = 1] = readNumbers(header, 'split.count');
  const [poolingType = 0] = readNumbers(header, `${architecture}.pooling_type`);

  if (splitCount > 1) {
    throw new AppError('importIsSplit', `split.count=${splitCount}`, {
      partCount: splitCount,
    });
  }
  if (architecture === 'clip') {
    throw new AppError('importIsProjector', detail);
  }
  if (
    header['general.type'] === 'adapter' ||
    header['adapter.type'] !== undefined
  ) {
    throw new AppError(
      'importIsAdapter',
      `adapter.type=${header['adapter.type']}`,
    );
  }
  if (DRAFTER_ARCHITECTURE_PATTERN.test(architecture)) {
    throw new AppError('importIsDrafter', detail);
  }
  if (
    EMBEDDING_ARCHITECTURE_PATTERN.test(architecture) ||
    poolingType > 0 ||
    header[`${architecture}.attention.causal`] === 'false'
  ) {
    throw new AppError('importIsEmbedding', detail);
  }
  if (!ENGINE_ARCHITECTURES.includes(architecture)) {
    throw new AppError('importUnknownArchitecture', detail, {
      architecture: architecture.slice(0, 40) || '?',
    });
  }
}

export function describeWeights(header: GgufHeader): WeightsDescription {
  const architecture = header['general.architecture'] ?? '';
  assertRunnable(header, architecture);

  const name = header['general.name']?.trim() ?? '';
  const chatTemplate = header['tokenizer.chat_template'] ?? '';
  const isFunctionGemma =
    chatTemplate.includes('<start_function_call>') ||
    /function[\s_-]?gemma/i.test(`${name} ${header['general.basename']}`);
  return {
    name,
    architecture,
    maxContextLength:
      readNumbers(header, `${architecture}.context_length`)[0] ||
      DEFAULT_MAX_CONTEXT_LENGTH,
    kvBytesPerToken: computeKvBytesPerToken(header, architecture),
    supportsThinking: THINKING_TEMPLATE_PATTERN.test(chatTemplate),
    supportsTools: /\btools\b/.test(chatTemplate),
    promptFormat: isFunctionGemma ? 'functionGemma' : 'chatTemplate',
    license: header['general.license'],
  };
}

export function describeProjector(header: GgufHeader): ProjectorDescription {
  const supportsVision = header['clip.has_vision_encoder'] === 'true';
  const supportsAudio = header['clip.has_audio_encoder'] === 'true';
  if (
    header['general.architecture'] !== 'clip' ||
    !(supportsVision || supportsAudio)
  ) {
    throw new AppError(
      'importNotProjector',
      `Expected architecture=clip with an encoder, actual=${header['general.architecture']}`,
    );
  }
  return { supportsVision, supportsAudio };
}
