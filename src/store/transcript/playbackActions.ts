import { getChunkPath } from '../../services/audio/audioFiles';
import { getChunkStartSec } from '../../services/audio/transcriptText';
import type { Transcript } from '../../types/transcript';
import { subscribeToAbort } from '../../utils/abort';
import { toAppError } from '../../utils/appError';
import type { StoreContext } from '../storeContext';
import type { PlaybackActions, TranscriptStore } from './transcriptState';

const POSITION_INTERVAL_MS = 200;

export function createPlaybackActions(
  { services, notices, keepAwake, disposeSignal }: StoreContext,
  store: TranscriptStore,
): PlaybackActions {
  const { audioPlayer, clock, lifecycle } = services;
  let cancellation = new AbortController();

  function stopPlayback(): void {
    cancellation.abort();
    store.setState({ playback: null });
  }

  async function playChunk(
    transcript: Transcript,
    chunkIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    const startSec = getChunkStartSec(transcript, chunkIndex);
    const endSec = getChunkStartSec(transcript, chunkIndex + 1);
    const startMs = clock.getUptimeMs();
    const updatePosition = (): void => {
      if (!signal.aborted) {
        const positionSec = Math.min(
          endSec,
          startSec + (clock.getUptimeMs() - startMs) / 1000,
        );
        store.setState({
          playback: { transcriptId: transcript.id, positionSec },
        });
      }
    };
    updatePosition();
    const timer = setInterval(updatePosition, POSITION_INTERVAL_MS);
    await audioPlayer
      .play(getChunkPath(transcript.id, chunkIndex), signal)
      .finally(() => clearInterval(timer));
  }

  subscribeToAbort(disposeSignal, stopPlayback);
  return {
    stopPlayback,
    async startPlayback(transcript, firstChunkIndex = 0) {
      cancellation.abort();
      cancellation = new AbortController();
      const { signal } = cancellation;
      const unsubscribe = lifecycle.subscribeToForeground(
        isForeground => !isForeground && stopPlayback(),
      );
      const releaseKeepAwake = keepAwake.acquire();
      try {
        for (
          let chunkIndex = firstChunkIndex;
          chunkIndex < transcript.chunks.length && !signal.aborted;
          chunkIndex += 1
        ) {
          await playChunk(transcript, chunkIndex, signal);
        }
      } catch (cause) {
        notices
          .getState()
          .showError(
            toAppError(cause, signal.aborted ? 'cancelled' : 'playbackFailed'),
          );
      } finally {
        unsubscribe();
        releaseKeepAwake();
      }
      if (!signal.aborted) {
        stopPlayback();
      }
    },
  };
}
