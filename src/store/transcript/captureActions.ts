import {
  removeChunkFiles,
  writeChunkFiles,
} from '../../services/audio/audioFiles';
import { decodeAudioFile } from '../../services/audio/decodeAudioFile';
import { recordAudio, type Recording } from '../../services/audio/recordAudio';
import { getLoadedSession } from '../../services/inference/loadedSession';
import type { RecordCollection } from '../../services/storage/recordCollection';
import type { StoredAudio, Transcript } from '../../types/transcript';
import { subscribeToAbort } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import { createId } from '../../utils/id';
import { getTimestamp } from '../../utils/timestamp';
import type { StoreContext } from '../storeContext';
import {
  isScribeBusy,
  type Capture,
  type CaptureActions,
  type TranscriptStore,
} from './transcriptState';

/** Writes the audio files of transcript `id`. Resolves with null when the user gave no audio. */
type AcquireAudio = (
  id: string,
  signal: AbortSignal,
) => Promise<StoredAudio | null>;

export function createCaptureActions(
  context: StoreContext,
  store: TranscriptStore,
  records: RecordCollection<Transcript>,
): CaptureActions {
  const { services, modelSession, keepAwake } = context;
  const { fileSystem, clock, haptics } = services;
  let cancellation = new AbortController();
  let recordingEnd = new AbortController();
  /** Held until it is stored, so that a full disk does not lose it. */
  let unsavedRecording: Recording | null = null;

  /** Late updates of a cancelled capture must not reach the next one. */
  function setCapture(capture: Capture, signal: AbortSignal): void {
    if (!signal.aborted) {
      store.setState({ capture });
    }
  }

  async function writeRecording(
    id: string,
    recording: Recording,
    signal: AbortSignal,
  ): Promise<StoredAudio> {
    unsavedRecording = recording;
    setCapture({ status: 'waiting' }, signal);
    const audio = await writeChunkFiles(fileSystem, id, recording, { signal });
    return { ...audio, wasInterrupted: recording.wasInterrupted };
  }

  const acquireFromMicrophone: AcquireAudio = async (id, signal) => {
    recordingEnd = new AbortController();
    const endSignal = recordingEnd.signal;
    const permission = await services.permissions.request('microphone');
    if (permission === 'unavailable') {
      throw new AppError(
        'microphoneUnavailable',
        'The microphone permission is unavailable on this device',
      );
    }
    if (permission === 'denied' || endSignal.aborted) {
      setCapture(
        { status: permission === 'denied' ? 'denied' : 'idle' },
        signal,
      );
      return null;
    }
    haptics.trigger('light');
    // The projector loads while the user speaks.
    void context.inference.preloadProjector(signal);
    setCapture({ status: 'recording', durationSec: 0, waveform: [] }, signal);
    const recording = await recordAudio(services, endSignal, progress =>
      setCapture({ status: 'recording', ...progress }, signal),
    );
    haptics.trigger('light');
    return signal.aborted ? null : writeRecording(id, recording, signal);
  };

  const acquireFromFile: AcquireAudio = async (id, signal) => {
    const file = await services.pickers.pickAudioFile();
    if (file === null) {
      setCapture({ status: 'idle' }, signal);
      return null;
    }
    const fileName = file.name || undefined;
    const onProgress = (progress: number): void =>
      setCapture({ status: 'importing', progress, fileName }, signal);
    onProgress(0);
    // The decoded audio is reachable only here, so its memory is free before inference starts.
    const source = await decodeAudioFile(context, file, signal);
    const audio = await writeChunkFiles(fileSystem, id, source, {
      signal,
      onProgress,
    });
    return { ...audio, fileName };
  };

  async function saveTranscript(
    id: string,
    modelId: string,
    audio: StoredAudio,
  ): Promise<void> {
    const { mode, targetLang } = store.getState().options;
    const transcript: Transcript = {
      ...audio,
      id,
      modelId,
      mode,
      targetLang: mode === 'translate' ? targetLang : undefined,
      text: '',
      createdAt: getTimestamp(clock),
    };
    try {
      records.save(transcript);
    } catch (error) {
      await removeChunkFiles(fileSystem, id, audio.chunks.length);
      throw error;
    }
    unsavedRecording = null;
    store.setState(({ transcripts }) => ({
      transcripts: [transcript, ...transcripts],
      openTranscriptId: id,
      capture: { status: 'idle' },
    }));
  }

  async function runCapture(acquireAudio: AcquireAudio): Promise<void> {
    cancellation = new AbortController();
    const { signal } = cancellation;
    const id = createId(clock.getTime());
    const releaseKeepAwake = keepAwake.acquire();
    store.getState().stopPlayback();
    setCapture({ status: 'waiting' }, signal);
    try {
      const { modelId } = getLoadedSession(modelSession);
      const audio = await acquireAudio(id, signal);
      if (audio !== null) {
        await saveTranscript(id, modelId, audio);
        await store.getState().runTranscription(id);
      }
    } catch (cause) {
      const error = toAppError(cause);
      if (error.code === 'audioSilent' || error.code === 'audioTooShort') {
        unsavedRecording = null;
      }
      setCapture(
        {
          status: 'failed',
          error,
          hasUnsavedRecording: unsavedRecording !== null,
        },
        signal,
      );
    } finally {
      releaseKeepAwake();
    }
  }

  async function startCapture(acquireAudio: AcquireAudio): Promise<void> {
    if (!isScribeBusy(store.getState())) {
      await runCapture(acquireAudio);
    }
  }

  function cancelCapture(): void {
    cancellation.abort();
    recordingEnd.abort();
    unsavedRecording = null;
    store.setState({ capture: { status: 'idle' } });
  }

  subscribeToAbort(context.disposeSignal, cancelCapture);
  return {
    startRecording: () => startCapture(acquireFromMicrophone),
    pickRecording: () => startCapture(acquireFromFile),
    finishRecording: () => recordingEnd.abort(),
    cancelCapture,
    async retrySaveRecording() {
      const recording = unsavedRecording;
      if (recording !== null && store.getState().capture.status === 'failed') {
        await runCapture((id, signal) => writeRecording(id, recording, signal));
      }
    },
  };
}
