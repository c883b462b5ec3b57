import type { DecodedAudio } from '../../types/media';
import type { FrameRange } from './chunking';

export const MAX_SAMPLE_VALUE = 0x7fff;

/** The mean of all channels in one range, as 16-bit samples. */
export function downmixRange(
  audio: DecodedAudio,
  { startFrame, frameCount }: FrameRange,
): Int16Array {
  const readChannel = (channelIndex: number): Float32Array =>
    audio.readChannel(channelIndex, startFrame, frameCount);
  // The second channel is added in the conversion loop, so mono and stereo take one pass.
  const sums = new Float32Array(frameCount);
  const secondChannel = new Float32Array(frameCount);
  sums.set(readChannel(0));
  if (audio.channelCount > 1) {
    secondChannel.set(readChannel(1));
  }
  for (
    let channelIndex = 2;
    channelIndex < audio.channelCount;
    channelIndex += 1
  ) {
    const channel = readChannel(channelIndex);
    for (let index = 0; index < frameCount; index += 1) {
      sums[index]! += channel[index]!;
    }
  }

  const samples = new Int16Array(frameCount);
  const gain = MAX_SAMPLE_VALUE / audio.channelCount;
  const limit = MAX_SAMPLE_VALUE;
  for (let index = 0; index < frameCount; index += 1) {
    // A lossy decoder overshoots full scale, which would wrap around. Hermes does not inline Math.min and Math.max.
    const value = (sums[index]! + secondChannel[index]!) * gain;
    samples[index] = value > limit ? limit : value < -limit ? -limit : value;
  }
  return samples;
}
