import { DIRECTORIES } from '../../config/directories';
import type { FileSystem } from '../../types/platform';
import type { StoredAudio, TranscriptChunk } from '../../types/transcript';
import { throwIfAborted } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import { planChunks, SAMPLE_RATE, type FrameRange } from './chunking';
import { createWaveform, isSilent, measureLevels } from './levels';
import { encodeWav } from './wav';

const MIN_DURATION_SEC = 0.3;
const CHUNK_PATH_PATTERN = /([^/]+)-\d+\.wav$/;

/** 16 kHz mono audio that is read one range at a time. */
export interface AudioSource {
  frameCount: number;
  readRange(range: FrameRange): Int16Array;
}

export interface WriteOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function getChunkPath(transcriptId: string, chunkIndex: number): string {
  return `${DIRECTORIES.audio}/${transcriptId}-${chunkIndex}.wav`;
}

export async function removeChunkFiles(
  fileSystem: FileSystem,
  transcriptId: string,
  chunkCount: number,
): Promise<void> {
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    await fileSystem.remove(getChunkPath(transcriptId, chunkIndex));
  }
}

/** Removes the files of work that never got a record. `getRecordIds` must include unreadable records. */
export async function removeOrphanChunks(
  fileSystem: FileSystem,
  getRecordIds: () => string[],
): Promise<void> {
  const files = await fileSystem.listFiles(DIRECTORIES.audio);
  const recordIds = new Set(getRecordIds());
  for (const { path } of files) {
    const ownerId = CHUNK_PATH_PATTERN.exec(path)?.[1];
    if (ownerId !== undefined && !recordIds.has(ownerId)) {
      await fileSystem.remove(path);
    }
  }
}

/** Writes `source` as one WAV file per chunk. Leaves no file behind when it rejects. */
export async function writeChunkFiles(
  fileSystem: FileSystem,
  transcriptId: string,
  source: AudioSource,
  { signal, onProgress }: WriteOptions,
): Promise<StoredAudio> {
  const durationSec = source.frameCount / SAMPLE_RATE;
  if (durationSec < MIN_DURATION_SEC) {
    throw new AppError(
      'audioTooShort',
      `durationSec=${durationSec} is below minimum=${MIN_DURATION_SEC}`,
    );
  }

  const ranges = planChunks(source.frameCount);
  const chunks: TranscriptChunk[] = [];
  const levels: number[] = [];
  try {
    for (const [chunkIndex, range] of ranges.entries()) {
      const samples = source.readRange(range);
      await fileSystem.writeBytes(
        getChunkPath(transcriptId, chunkIndex),
        encodeWav(samples),
      );
      throwIfAborted(signal);
      const chunkLevels = measureLevels(samples);
      levels.push(...chunkLevels);
      // A model invents words for silence, so it never gets such a chunk.
      chunks.push({
        durationSec: range.frameCount / SAMPLE_RATE,
        status: isSilent(chunkLevels) ? 'done' : 'pending',
        text: '',
      });
      onProgress?.(chunks.length / ranges.length);
    }
    if (isSilent(levels)) {
      throw new AppError(
        'audioSilent',
        `Every level in durationSec=${durationSec} is below the silence threshold`,
      );
    }
  } catch (cause) {
    await removeChunkFiles(fileSystem, transcriptId, ranges.length);
    throw toAppError(cause, 'saveFailed');
  }
  return {
    audioUri: getChunkPath(transcriptId, 0),
    durationSec,
    chunks,
    waveform: createWaveform(levels),
  };
}
