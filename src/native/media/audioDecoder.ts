import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import type { AudioDecoder } from '../../types/media';
import { getFileUri } from '../files/appDirectory';

// An Android release build reads a path without file:// as the name of a bundled asset.
export const nativeAudioDecoder: AudioDecoder = {
  getDurationSec: path => getAudioDuration(getFileUri(path)),
  async decode(path, sampleRate) {
    const buffer = await decodeAudioData(getFileUri(path), sampleRate);
    return {
      frameCount: buffer.length,
      channelCount: buffer.numberOfChannels,
      readChannel(channelIndex, startFrame, frameCount) {
        // The native copy takes its length from the destination.
        const samples = new Float32Array(
          Math.max(0, Math.min(frameCount, buffer.length - startFrame)),
        );
        if (samples.length > 0) {
          buffer.copyFromChannel(samples, channelIndex, startFrame);
        }
        return samples;
      },
    };
  },
};
