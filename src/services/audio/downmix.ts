import type { DecodedAudio } from '../../types/media';
import type { FrameRange } from './chunking';

export const MAX_SAMPLE_VALUE = 0x7fff;

/** The mean of all channels in one range, as 16-bit samples. */
export function downmixRange(
  audio: DecodedAudio,
  { startFrame, frameCount }: FrameRange,
): Int16Array {
  const sums = new Float32Array(frameCount);
  sums.set(audio.readChannel(0, startFrame, frameCount));
  for (
    let channelIndex = 1;
    channelIndex < audio.channelCount;
    channelIndex += 1
  ) {
    const channel = audio.readChannel(channelIndex, startFrame, frameCount);
    for (let index = 0; index < frameCount; index += 1) {
      sums[index]! += channel[index]!;
    }
  }

  const samples = new Int16Array(frameCount);
  const gain = MAX_SAMPLE_VALUE / audio.channelCount;
  const limit = MAX_SAMPLE_VALUE;
  for (let index = 0; index < frameCount; index += 1) {
    // A lossy decoder overshoots full scale, which would wrap around. Hermes does not inline Math.min and Math.max.
    const value = sums[index]! * gain;
    samples[index] = value > limit ? limit : value < -limit ? -limit : value;
  }
  return samples;
}
