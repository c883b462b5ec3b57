import { Buffer } from 'buffer';
import LiveAudioStream from 'react-native-live-audio-stream';
import type { Recorder } from '../../types/media';

const RECORDING_FORMAT = {
  sampleRate: 16_000,
  channels: 1,
  bitsPerSample: 16,
  /** 50 ms of samples, in bytes. */
  bufferSize: 1600,
};

/** Both platforms deliver little-endian samples, which is also their byte order. */
function decodeSamples(base64: string): Int16Array {
  return new Int16Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer);
}

export function createRecorder(): Recorder {
  let subscriptions: { remove(): void }[] = [];

  function removeSubscriptions(): void {
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
  }

  async function stopRecording(): Promise<void> {
    // The last buffer arrives before stop() resolves.
    const stoppedSubscriptions = subscriptions;
    await LiveAudioStream.stop();
    if (subscriptions === stoppedSubscriptions) {
      removeSubscriptions();
    }
  }

  return {
    async start({ onSamples, onInterruption }) {
      await stopRecording();
      LiveAudioStream.init(RECORDING_FORMAT);
      subscriptions = [
        LiveAudioStream.on('data', base64 => onSamples(decodeSamples(base64))),
        LiveAudioStream.on('interruption', () => {
          removeSubscriptions();
          LiveAudioStream.stop();
          onInterruption();
        }),
      ];
      try {
        await LiveAudioStream.start();
      } catch (error) {
        removeSubscriptions();
        throw error;
      }
    },
    stop: stopRecording,
  };
}
