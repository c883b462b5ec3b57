import type { KeyValueStorage } from '../../types/platform';
import { transcriptSchema, type Transcript } from '../../types/transcript';
import {
  createRecordCollection,
  type RecordCollection,
} from '../storage/recordCollection';

export function createTranscriptRecords(
  storage: KeyValueStorage,
): RecordCollection<Transcript> {
  return createRecordCollection(storage, 'transcript', transcriptSchema);
}
