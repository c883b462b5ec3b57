import type { AppServices } from '../../types/services';
import { subscribeToAbort } from '../../utils/abort';
import { toAppError } from '../../utils/appError';
import type { AudioSource } from './audioFiles';
import { MAX_CHUNK_FRAMES, SAMPLE_RATE } from './chunking';
import { createLiveWaveform, LEVEL_FRAMES, measureLevels } from './levels';

export interface Recording extends AudioSource {
  wasInterrupted: boolean;
}

export interface RecordingProgress {
  durationSec: number;
  waveform: number[];
}

/** Records until `stopSignal` aborts, 30 s of samples have arrived, or a call or an app switch interrupts. */
export async function recordAudio(
  { recorder, lifecycle }: Pick<AppServices, 'recorder' | 'lifecycle'>,
  stopSignal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<Recording> {
  const samples = new Int16Array(MAX_CHUNK_FRAMES);
  const levels: number[] = [];
  const end = new AbortController();
  let frameCount = 0;
  let wasInterrupted = false;

  function appendSamples(buffer: Int16Array): void {
    const acceptedSamples = buffer.subarray(0, MAX_CHUNK_FRAMES - frameCount);
    samples.set(acceptedSamples, frameCount);
    frameCount += acceptedSamples.length;
    levels.push(
      ...measureLevels(
        samples.subarray(
          levels.length * LEVEL_FRAMES,
          frameCount - (frameCount % LEVEL_FRAMES),
        ),
      ),
    );
    onProgress({
      durationSec: frameCount / SAMPLE_RATE,
      waveform: createLiveWaveform(levels),
    });
    if (frameCount === MAX_CHUNK_FRAMES) {
      end.abort();
    }
  }

  function handleInterruption(): void {
    wasInterrupted ||= !end.signal.aborted;
    end.abort();
  }

  const subscriptions = [
    subscribeToAbort(stopSignal, () => end.abort()),
    // Both platforms silence the microphone of an app in the background.
    lifecycle.subscribeToForeground(
      isForeground => !isForeground && handleInterruption(),
    ),
  ];
  try {
    await recorder.start({
      onSamples: appendSamples,
      onInterruption: handleInterruption,
    });
    await new Promise<void>(resolve => subscribeToAbort(end.signal, resolve));
    // The samples are worth keeping even when the recorder cannot stop cleanly.
    await recorder.stop().catch(() => (wasInterrupted = true));
  } catch (cause) {
    throw toAppError(cause, 'recordingFailed');
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe());
  }
  return {
    frameCount,
    wasInterrupted,
    readRange: range =>
      samples.subarray(range.startFrame, range.startFrame + range.frameCount),
  };
}
