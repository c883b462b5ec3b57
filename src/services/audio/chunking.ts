/** The model reads 16 kHz mono audio, at most 30 s at a time. */
export const SAMPLE_RATE = 16_000;
export const MAX_CHUNK_SEC = 30;
export const MAX_CHUNK_FRAMES = MAX_CHUNK_SEC * SAMPLE_RATE;

/** A model invents words for a fragment that is too short to hold one. */
const MIN_LAST_CHUNK_FRAMES = 2 * SAMPLE_RATE;

export interface FrameRange {
  startFrame: number;
  frameCount: number;
}

/** Consecutive 30 s ranges that cover every frame. A very short last range takes frames from the one before it. */
export function planChunks(frameCount: number): FrameRange[] {
  const latestStartFrame = Math.max(0, frameCount - MIN_LAST_CHUNK_FRAMES);
  const startFrames = Array.from(
    { length: Math.ceil(frameCount / MAX_CHUNK_FRAMES) },
    (_, index) => Math.min(index * MAX_CHUNK_FRAMES, latestStartFrame),
  );
  return startFrames.map((startFrame, index) => ({
    startFrame,
    frameCount: (startFrames[index + 1] ?? frameCount) - startFrame,
  }));
}
