import {
  AudioContext,
  AudioManager,
  type AudioBuffer,
} from 'react-native-audio-api';
import { createCallQueue } from '../../services/inference/callQueue';
import type { AudioPlayer } from '../../types/media';
import { subscribeToAbort } from '../../utils/abort';
import { getFileUri } from '../files/appDirectory';

async function playBuffer(
  context: AudioContext,
  buffer: AudioBuffer,
  signal: AbortSignal,
): Promise<void> {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  let unsubscribe = (): void => {};
  await new Promise<void>(resolve => {
    source.onEnded = () => resolve();
    source.start();
    unsubscribe = subscribeToAbort(signal, () => {
      source.stop();
      resolve();
    });
  });
  unsubscribe();
  source.onEnded = null;
  source.disconnect();
}

export function createAudioPlayer(): AudioPlayer {
  // The end of one playback suspends the context, which must not silence the next one.
  const queue = createCallQueue();
  // Each context starts a JavaScript runtime of its own, so one is reused.
  let context: AudioContext | undefined;

  async function playFile(path: string, signal: AbortSignal): Promise<void> {
    context ??= new AudioContext();
    const buffer = await context.decodeAudioData(getFileUri(path));
    if (signal.aborted) {
      return;
    }
    // Activation restores the playback category after a recording.
    await AudioManager.setAudioSessionActivity(true);
    try {
      await context.resume();
      await playBuffer(context, buffer, signal);
    } finally {
      await context.suspend();
      await AudioManager.setAudioSessionActivity(false);
    }
  }

  return {
    play: (path, signal) => queue.enqueue(() => playFile(path, signal)),
  };
}
