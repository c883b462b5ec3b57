import type { StoreApi } from 'zustand/vanilla';
import type { RecordingProgress } from '../../services/audio/recordAudio';
import type { ScribeOptions, Transcript } from '../../types/transcript';
import type { AppError } from '../../utils/appError';

/** The way from the microphone or the file picker to a stored transcript. */
export type Capture =
  | { status: 'idle' }
  /** The permission dialog or the file picker is open, or a recording is being written. */
  | { status: 'waiting' }
  | ({ status: 'recording' } & RecordingProgress)
  | { status: 'importing'; progress: number; fileName?: string }
  | { status: 'denied' }
  /** With `hasUnsavedRecording`, the samples are still in memory and `retrySaveRecording` can store them. */
  | { status: 'failed'; error: AppError; hasUnsavedRecording: boolean };

/** The running transcription. Its streaming text stays out of the stored record until the chunk ends. */
export interface TranscriptionJob {
  transcriptId: string;
  chunkIndex: number;
  text: string;
}

export interface Playback {
  transcriptId: string;
  positionSec: number;
}

export interface CaptureActions {
  /** Resolves when the recording has ended and its transcription too. */
  startRecording(): Promise<void>;
  /** Stores the recording and transcribes it. No effect unless one is running. */
  finishRecording(): void;
  /** Resolves when the picked file has been transcribed or refused. */
  pickRecording(): Promise<void>;
  retrySaveRecording(): Promise<void>;
  /** Discards the running recording or import, or dismisses its failure. */
  cancelCapture(): void;
}

export interface PlaybackActions {
  startPlayback(
    transcript: Transcript,
    firstChunkIndex?: number,
  ): Promise<void>;
  stopPlayback(): void;
}

export interface TranscriptionActions {
  /** Runs the unfinished and failed chunks on the loaded model. No effect while another job runs. */
  runTranscription(id: string): Promise<void>;
  /** Resolves when the partial text has been stored. */
  stopTranscription(): Promise<void>;
}

export interface TranscriptData {
  options: ScribeOptions;
  /** The newest ones first; see `loadTranscripts`. */
  transcripts: Transcript[];
  hasMoreTranscripts: boolean;
  openTranscriptId: string | null;
  capture: Capture;
  job: TranscriptionJob | null;
  playback: Playback | null;
}

export interface TranscriptState
  extends
    TranscriptData,
    CaptureActions,
    PlaybackActions,
    TranscriptionActions {
  setOptions(changes: Partial<ScribeOptions>): void;
  /** Reads older transcripts until `minCount` are loaded or none is left. */
  loadTranscripts(minCount: number): void;
  openTranscript(id: string | null): void;
  deleteTranscript(id: string): Promise<void>;
  deleteAllTranscripts(): Promise<void>;
}

export type TranscriptStore = StoreApi<TranscriptState>;

/** True while a new recording or file would disturb running work or replace unsaved samples. */
export function isScribeBusy({ capture, job }: TranscriptData): boolean {
  return (
    job !== null ||
    (capture.status === 'failed'
      ? capture.hasUnsavedRecording
      : capture.status !== 'idle' && capture.status !== 'denied')
  );
}
