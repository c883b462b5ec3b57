import { MAX_CHUNK_FRAMES, SAMPLE_RATE } from './chunking';
import { MAX_SAMPLE_VALUE } from './downmix';

export const WAVEFORM_BAR_COUNT = 50;
/** A level describes 50 ms. */
export const LEVEL_FRAMES = SAMPLE_RATE / 20;

/** A level is estimated from every fifth sample. */
const SAMPLE_STRIDE = 5;
const LEVELS_PER_RECORDING_BAR =
  MAX_CHUNK_FRAMES / LEVEL_FRAMES / WAVEFORM_BAR_COUNT;
/** -60 dBFS, well below a whisper at arm's length. */
const SILENCE_LEVEL = 0.001;
/** The level of loud speech, which draws a bar of full height. */
const FULL_BAR_LEVEL = 0.25;

/** The root mean square of each `LEVEL_FRAMES` samples, from 0 to 1. */
export function measureLevels(samples: Int16Array): number[] {
  const levels: number[] = [];
  for (let start = 0; start < samples.length; start += LEVEL_FRAMES) {
    const end = Math.min(start + LEVEL_FRAMES, samples.length);
    let squareSum = 0;
    for (let index = start; index < end; index += SAMPLE_STRIDE) {
      const sample = samples[index]!;
      squareSum += sample * sample;
    }
    const sampleCount = Math.ceil((end - start) / SAMPLE_STRIDE);
    levels.push(Math.sqrt(squareSum / sampleCount) / MAX_SAMPLE_VALUE);
  }
  return levels;
}

export function isSilent(levels: number[]): boolean {
  return levels.every(level => level < SILENCE_LEVEL);
}

/** A bar shows one level, not a mean: over several syllables every mean is alike. */
function getBarHeight(level = 0): number {
  return Math.round(Math.sqrt(Math.min(1, level / FULL_BAR_LEVEL)) * 100) / 100;
}

/** `WAVEFORM_BAR_COUNT` bar heights that span all of `levels`. */
export function createWaveform(levels: number[]): number[] {
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    getBarHeight(
      levels[Math.floor(((index + 0.5) / WAVEFORM_BAR_COUNT) * levels.length)],
    ),
  );
}

/** The bars so far on a 30 s timeline. The last one follows the newest level. */
export function createLiveWaveform(levels: number[]): number[] {
  return Array.from(
    { length: Math.ceil(levels.length / LEVELS_PER_RECORDING_BAR) },
    (_, index) =>
      getBarHeight(
        levels[
          Math.min((index + 1) * LEVELS_PER_RECORDING_BAR, levels.length) - 1
        ],
      ),
  );
}
