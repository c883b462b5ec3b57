import { transcribeChunks } from '../../services/audio/transcribeChunks';
import { replaceChunk } from '../../services/audio/transcriptText';
import type { RecordCollection } from '../../services/storage/recordCollection';
import type { Transcript } from '../../types/transcript';
import { subscribeToAbort } from '../../utils/abort';
import type { StoreContext } from '../storeContext';
import type { TranscriptionActions, TranscriptStore } from './transcriptState';

export function createTranscriptionActions(
  context: StoreContext,
  store: TranscriptStore,
  records: RecordCollection<Transcript>,
): TranscriptionActions {
  let cancellation = new AbortController();
  let jobEnd = Promise.resolve();

  function updateTranscript(transcript: Transcript): void {
    // Memory changes first, so that the text can still be copied when the disk is full.
    store.setState(({ transcripts }) => ({
      transcripts: transcripts.map(other =>
        other.id === transcript.id ? transcript : other,
      ),
    }));
    records.save(transcript);
  }

  async function runJob(
    initialTranscript: Transcript,
    signal: AbortSignal,
  ): Promise<void> {
    let transcript = initialTranscript;
    try {
      await transcribeChunks(context, transcript, signal, {
        onText: (chunkIndex, text) =>
          store.setState({
            job: { transcriptId: transcript.id, chunkIndex, text },
          }),
        onChunkEnd(chunkIndex, chunk) {
          transcript = replaceChunk(transcript, chunkIndex, chunk);
          updateTranscript(transcript);
        },
      });
    } catch (error) {
      context.notices.getState().showError(error);
    } finally {
      store.setState({ job: null });
    }
  }

  subscribeToAbort(context.disposeSignal, () => cancellation.abort());
  return {
    async runTranscription(id) {
      const { transcripts, job } = store.getState();
      const transcript = transcripts.find(other => other.id === id);
      const session = context.modelSession.getState();
      if (
        transcript !== undefined &&
        job === null &&
        session.status === 'ready' &&
        session.model.tasks.includes('audio')
      ) {
        cancellation = new AbortController();
        jobEnd = runJob(
          { ...transcript, modelId: session.modelId },
          cancellation.signal,
        );
        await jobEnd;
      }
    },
    stopTranscription() {
      cancellation.abort();
      return jobEnd;
    },
  };
}
