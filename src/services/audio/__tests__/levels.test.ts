import {
  createLiveWaveform,
  createWaveform,
  isSilent,
  LEVEL_FRAMES,
  measureLevels,
  WAVEFORM_BAR_COUNT,
} from '../levels';

test('measures one level for every 50 ms, and one for the rest', () => {
  const samples = new Int16Array(LEVEL_FRAMES + 10).fill(32767, LEVEL_FRAMES);

  expect(measureLevels(samples)).toEqual([0, 1]);
});

test('counts the noise floor of a muted microphone as silence', () => {
  expect(isSilent(measureLevels(new Int16Array(LEVEL_FRAMES).fill(8)))).toBe(
    true,
  );
});

test('does not count one quiet word in a long pause as silence', () => {
  const samples = new Int16Array(600 * LEVEL_FRAMES).fill(100, 0, LEVEL_FRAMES);

  expect(isSilent(measureLevels(samples))).toBe(false);
});

test('draws the loud half of a recording higher than the quiet half', () => {
  const waveform = createWaveform([0, 0, 0, 1, 1, 1]);

  expect(waveform).toEqual([...Array(25).fill(0), ...Array(25).fill(1)]);
});

test('fills half of the live timeline after 15 s', () => {
  expect(createLiveWaveform(Array(300).fill(0.1))).toHaveLength(
    WAVEFORM_BAR_COUNT / 2,
  );
});

test('moves the last live bar with the newest level', () => {
  expect([createLiveWaveform([1, 0]), createLiveWaveform([1, 0, 1])]).toEqual([
    [0],
    [1],
  ]);
});
