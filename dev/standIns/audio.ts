import type {
  AudioDecoder,
  AudioPlayer,
  Recorder,
  RecorderListeners,
} from '../../src/types/media';
import type { FileSystem } from '../../src/types/platform';
import { waitForTimeout } from '../../src/utils/abort';
import { getSpeechLikeSample, parseWavFile } from './wavFiles';

const SAMPLE_RATE = 16_000;

export interface RecorderStandIn extends Recorder {
  isRecording(): boolean;
  /** Delivers the next `durationSec` of the microphone's signal, while recording. */
  emitAudio(durationSec: number, getSample?: (timeSec: number) => number): void;
  interrupt(): void;
}

export function createRecorder(): RecorderStandIn {
  let listeners: RecorderListeners | null = null;
  let sampleCount = 0;
  return {
    async start(newListeners) {
      if (listeners !== null) {
        throw new Error('start was called while the recorder is running');
      }
      listeners = newListeners;
      sampleCount = 0;
    },
    async stop() {
      listeners = null;
    },
    isRecording: () => listeners !== null,
    emitAudio(durationSec, getSample = getSpeechLikeSample) {
      const samples = new Int16Array(Math.round(durationSec * SAMPLE_RATE)).map(
        (_, index) => getSample((sampleCount + index) / SAMPLE_RATE) * 0x7fff,
      );
      sampleCount += samples.length;
      listeners?.onSamples(samples);
    },
    interrupt() {
      const interruptedListeners = listeners;
      listeners = null;
      interruptedListeners?.onInterruption();
    },
  };
}

async function getWavDurationSec(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  const { frameCount, sampleRate } = parseWavFile(
    await fileSystem.readBytes(path),
  );
  return frameCount / sampleRate;
}

/** Decodes WAV only, and resamples by taking the nearest frame. */
export function createWavDecoder(fileSystem: FileSystem): AudioDecoder {
  return {
    getDurationSec: path => getWavDurationSec(fileSystem, path),
    async decode(path, sampleRate) {
      if (!path.endsWith('.wav')) {
        throw new Error(`No decoder for the extension of path=${path}`);
      }
      const wav = parseWavFile(await fileSystem.readBytes(path));
      const ratio = wav.sampleRate / sampleRate;
      return {
        frameCount: Math.floor((wav.frameCount * sampleRate) / wav.sampleRate),
        channelCount: wav.channelCount,
        readChannel: (channelIndex, startFrame, frameCount) =>
          new Float32Array(frameCount).map((_, index) =>
            wav.readSample(
              Math.floor((startFrame + index) * ratio),
              channelIndex,
            ),
          ),
      };
    },
  };
}

export interface AudioPlayerStandIn extends AudioPlayer {
  playedPaths: string[];
  /** Null while nothing plays. */
  playingPath: string | null;
}

/** Makes no sound, and takes as long as the file lasts. */
export function createAudioPlayer(fileSystem: FileSystem): AudioPlayerStandIn {
  const player: AudioPlayerStandIn = {
    playedPaths: [],
    playingPath: null,
    async play(path, signal) {
      const durationSec = await getWavDurationSec(fileSystem, path);
      player.playedPaths.push(path);
      player.playingPath = path;
      await waitForTimeout(durationSec * 1000, signal);
      player.playingPath = null;
    },
  };
  return player;
}
