import { AudioContext, decodeAudioData } from 'react-native-audio-api';
import { nativeAudioDecoder } from '../audioDecoder';
import { createAudioPlayer } from '../audioPlayer';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' } },
}));
jest.mock('react-native-audio-api', () => ({
  decodeAudioData: jest.fn(),
  AudioContext: jest.fn(),
  AudioManager: { setAudioSessionActivity: jest.fn() },
}));

describe('decoder', () => {
  beforeEach(() =>
    decodeAudioData.mockResolvedValue({
      length: 10,
      numberOfChannels: 1,
      copyFromChannel: jest.fn(),
    }),
  );

  test('passes a file URI', async () => {
    await nativeAudioDecoder.decode('audio/a.m4a', 16000);

    expect(decodeAudioData).toHaveBeenCalledWith(
      'file:///documents/cloche/audio/a.m4a',
      16000,
    );
  });

  test('reads no frame beyond the end', async () => {
    const audio = await nativeAudioDecoder.decode('audio/a.m4a', 16000);

    expect(audio.readChannel(0, 8, 100)).toHaveLength(2);
  });
});

describe('player', () => {
  function createPlayer(onStart) {
    const calls = [];
    const createBufferSource = () => ({
      connect() {},
      disconnect() {},
      stop: () => calls.push('stop'),
      start() {
        calls.push('start');
        onStart(this);
      },
    });
    AudioContext.mockReturnValue({
      createBufferSource,
      decodeAudioData: jest.fn(),
      resume: jest.fn(),
      suspend: () => calls.push('suspend'),
    });
    return { player: createAudioPlayer(), calls };
  }

  test('stops the source when the signal aborts', async () => {
    const controller = new AbortController();
    const { player, calls } = createPlayer(() => controller.abort());

    await player.play('audio/a.wav', controller.signal);

    expect(calls).toEqual(['start', 'stop', 'suspend']);
  });

  test('finishes one playback before it starts the next', async () => {
    const { signal } = new AbortController();
    const { player, calls } = createPlayer(source => source.onEnded());

    await Promise.all([
      player.play('audio/a.wav', signal),
      player.play('audio/b.wav', signal),
    ]);

    expect(calls).toEqual(['start', 'suspend', 'start', 'suspend']);
  });
});
