import { createStore } from 'zustand/vanilla';
import { DIRECTORIES } from '../../config/directories';
import {
  removeChunkFiles,
  removeOrphanChunks,
} from '../../services/audio/audioFiles';
import { createTranscriptRecords } from '../../services/audio/transcriptRecords';
import { readOlderRecords } from '../../services/storage/readOlderRecords';
import { createStoredValue } from '../../services/storage/storedValue';
import { scribeOptionsSchema } from '../../types/transcript';
import { reportFailure } from '../reportFailure';
import type { StoreContext } from '../storeContext';
import { createCaptureActions } from './captureActions';
import { createPlaybackActions } from './playbackActions';
import { createTranscriptionActions } from './transcriptionActions';
import type { TranscriptState, TranscriptStore } from './transcriptState';

export function createTranscriptStore(context: StoreContext): TranscriptStore {
  const { storage, fileSystem } = context.services;
  const { showError } = context.notices.getState();
  const records = createTranscriptRecords(storage);
  const storedOptions = createStoredValue(
    storage,
    'scribeOptions',
    scribeOptionsSchema,
  );
  removeOrphanChunks(fileSystem, records.getIds).catch(showError);

  return createStore<TranscriptState>((set, get, store) => ({
    options: storedOptions.read() ?? { mode: 'transcribe', targetLang: 'en' },
    transcripts: [],
    hasMoreTranscripts: true,
    openTranscriptId: null,
    capture: { status: 'idle' },
    job: null,
    playback: null,
    ...createCaptureActions(context, store, records),
    ...createTranscriptionActions(context, store, records),
    ...createPlaybackActions(context, store),

    setOptions(changes) {
      set({ options: { ...get().options, ...changes } });
      reportFailure(context.notices, () => storedOptions.write(get().options));
    },

    loadTranscripts(minCount) {
      const { transcripts, hasMoreTranscripts } = get();
      const missingCount = minCount - transcripts.length;
      if (hasMoreTranscripts && missingCount > 0) {
        const page = readOlderRecords(records, transcripts, missingCount);
        set({
          transcripts: [...transcripts, ...page.records],
          hasMoreTranscripts: page.hasMore,
        });
      }
    },

    openTranscript: id => set({ openTranscriptId: id }),

    async deleteTranscript(id) {
      if (get().playback?.transcriptId === id) {
        get().stopPlayback();
      }
      if (get().job?.transcriptId === id) {
        await get().stopTranscription();
      }
      const chunkCount = records.read(id)?.chunks.length ?? 0;
      // The record goes first: files without a record are removed at the next launch.
      records.remove(id);
      set(({ transcripts, openTranscriptId }) => ({
        transcripts: transcripts.filter(transcript => transcript.id !== id),
        openTranscriptId: openTranscriptId === id ? null : openTranscriptId,
      }));
      await removeChunkFiles(fileSystem, id, chunkCount);
    },

    async deleteAllTranscripts() {
      get().cancelCapture();
      get().stopPlayback();
      await get().stopTranscription();
      records.remove(...records.getIds());
      set({
        transcripts: [],
        hasMoreTranscripts: false,
        openTranscriptId: null,
      });
      await fileSystem.remove(DIRECTORIES.audio);
    },
  }));
}
