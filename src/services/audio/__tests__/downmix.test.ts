import { downmixRange } from '../downmix';

function downmixChannels(
  channels,
  range = { startFrame: 0, frameCount: channels[0].length },
) {
  const audio = {
    frameCount: channels[0].length,
    channelCount: channels.length,
    readChannel: (index, startFrame, frameCount) =>
      Float32Array.from(
        channels[index].slice(startFrame, startFrame + frameCount),
      ),
  };
  return [...downmixRange(audio, range)];
}

test('takes the mean of all channels', () => {
  expect(
    downmixChannels([
      [1, 0],
      [0, 0],
      [1, -1],
      [0, 0],
    ]),
  ).toEqual([16383, -8191]);
});

test('clips samples beyond full scale instead of wrapping them', () => {
  expect(downmixChannels([[1.2, -1.2]])).toEqual([32767, -32767]);
});

test('reads only the given range', () => {
  expect(
    downmixChannels([[0, 1, -1, 0]], { startFrame: 1, frameCount: 2 }),
  ).toEqual([32767, -32767]);
});
