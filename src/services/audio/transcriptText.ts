import type { Transcript, TranscriptChunk } from '../../types/transcript';
import { normalizeForSearch } from '../../utils/text';

export type TranscriptStatus = 'complete' | 'unfinished' | 'failed';

export function getTranscriptStatus({ chunks }: Transcript): TranscriptStatus {
  if (chunks.some(chunk => chunk.status === 'failed')) {
    return 'failed';
  }
  return chunks.every(chunk => chunk.status === 'done')
    ? 'complete'
    : 'unfinished';
}

export function getChunkStartSec(
  { chunks }: Transcript,
  chunkIndex: number,
): number {
  return chunks
    .slice(0, chunkIndex)
    .reduce((sum, chunk) => sum + chunk.durationSec, 0);
}

/** A copy of `transcript` with one chunk replaced and the text joined again. */
export function replaceChunk(
  transcript: Transcript,
  chunkIndex: number,
  chunk: TranscriptChunk,
): Transcript {
  const chunks = transcript.chunks.map((otherChunk, index) =>
    index === chunkIndex ? chunk : otherChunk,
  );
  // A chunk usually ends inside a sentence, so a line break would be wrong.
  const text = chunks
    .flatMap(({ text: chunkText }) => chunkText || [])
    .join(' ');
  return { ...transcript, chunks, text };
}

/** Returns a search that finds the transcripts whose text or file name contains every word of a query. */
export function createTranscriptSearch(): (
  transcripts: Transcript[],
  query: string,
) => Transcript[] {
  const searchTexts = new WeakMap<Transcript, string>();

  function getSearchText(transcript: Transcript): string {
    const { text, fileName = '' } = transcript;
    const searchText =
      searchTexts.get(transcript) ?? normalizeForSearch(`${fileName} ${text}`);
    searchTexts.set(transcript, searchText);
    return searchText;
  }

  return (transcripts, query) => {
    const words = normalizeForSearch(query).match(/\S+/g) ?? [];
    return transcripts.filter(transcript =>
      words.every(word => getSearchText(transcript).includes(word)),
    );
  };
}
