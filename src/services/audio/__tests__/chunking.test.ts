import fc from 'fast-check';
import { MAX_CHUNK_FRAMES, planChunks, SAMPLE_RATE } from '../chunking';

test.each([
  [12, [12]],
  [30, [30]],
  [30.1, [28.1, 2]],
  [60, [30, 30]],
  [70, [30, 30, 10]],
  [95, [30, 30, 30, 5]],
])('splits %d s into chunks of %j s', (durationSec, expectedDurations) => {
  const ranges = planChunks(Math.round(durationSec * SAMPLE_RATE));

  expect(ranges.map(range => range.frameCount / SAMPLE_RATE)).toEqual(
    expectedDurations,
  );
});

test('covers every frame once, in chunks that are neither empty nor too long', () => {
  const frameCounts = fc
    .tuple(fc.nat(60), fc.integer({ min: 1, max: MAX_CHUNK_FRAMES }))
    .map(([chunkCount, rest]) => chunkCount * MAX_CHUNK_FRAMES + rest);

  fc.assert(
    fc.property(frameCounts, frameCount => {
      let nextFrame = 0;
      for (const range of planChunks(frameCount)) {
        expect(range.startFrame).toBe(nextFrame);
        expect(range.frameCount).toBeGreaterThan(0);
        expect(range.frameCount).toBeLessThanOrEqual(MAX_CHUNK_FRAMES);
        nextFrame += range.frameCount;
      }
      expect(nextFrame).toBe(frameCount);
    }),
    { seed: 1 },
  );
});
