import { millisecondsInHour } from 'date-fns/constants';
import { writeChunkFiles } from '../../src/services/audio/audioFiles';
import { SAMPLE_RATE } from '../../src/services/audio/chunking';
import { createTranscriptRecords } from '../../src/services/audio/transcriptRecords';
import { replaceChunk } from '../../src/services/audio/transcriptText';
import type { Transcript } from '../../src/types/transcript';
import { createId } from '../../src/utils/id';
import { TRANSCRIPT_PARTS } from '../replies/media';
import type { StandIns } from '../standIns/createStandIns';
import { getSpeechLikeSample } from '../standIns/wavFiles';
import { DEFAULT_MODEL_ID } from './installModel';

export interface SampleTranscript {
  durationSec: number;
  /** One for each finished chunk. */
  texts: string[];
  ageHours?: number;
  targetLang?: string;
  fileName?: string;
}

/** Stores a transcript with generated audio. */
export async function saveSampleTranscript(
  { storage, fileSystem, clock }: StandIns,
  sample: SampleTranscript,
): Promise<Transcript> {
  const { durationSec, texts, ageHours = 0, targetLang, fileName } = sample;
  const timeMs = clock.getTime() - ageHours * millisecondsInHour;
  const id = createId(timeMs);
  const audio = await writeChunkFiles(
    fileSystem,
    id,
    {
      frameCount: durationSec * SAMPLE_RATE,
      readRange: ({ startFrame, frameCount }) =>
        new Int16Array(frameCount).map(
          (_, index) =>
            getSpeechLikeSample((startFrame + index) / SAMPLE_RATE) * 0x7fff,
        ),
    },
    { signal: new AbortController().signal },
  );
  const mode = targetLang === undefined ? 'transcribe' : 'translate';
  let transcript: Transcript = {
    ...audio,
    id,
    modelId: DEFAULT_MODEL_ID,
    mode,
    targetLang,
    fileName,
    text: '',
    createdAt: new Date(timeMs).toISOString(),
  };
  for (const [index, chunk] of audio.chunks.slice(0, texts.length).entries()) {
    transcript = replaceChunk(transcript, index, {
      ...chunk,
      status: 'done',
      text: texts[index] ?? '',
    });
  }
  createTranscriptRecords(storage).save(transcript);
  return transcript;
}

/** Oldest first. */
const SAMPLES: SampleTranscript[] = [
  {
    ageHours: 900,
    durationSec: 4,
    texts: ['Remember to return the library books.'],
  },
  {
    ageHours: 400,
    durationSec: 5,
    targetLang: 'fr',
    texts: [
      'Une table pour quatre personnes, près de la fenêtre, s’il vous plaît.',
    ],
  },
  {
    ageHours: 220,
    durationSec: 6,
    texts: ['Two eggs, three hundred grams of flour and a pinch of salt.'],
  },
  {
    ageHours: 120,
    durationSec: 41,
    fileName: 'Lecture on soil chemistry.m4a',
    texts: [
      'Most vegetables prefer slightly acidic soil, and today we will see why.',
    ],
  },
  {
    ageHours: 72,
    durationSec: 12,
    targetLang: 'en',
    texts: ['The last train leaves from platform four.'],
  },
  {
    ageHours: 0.5,
    durationSec: 84,
    fileName: 'Garden notes.m4a',
    texts: TRANSCRIPT_PARTS,
  },
];

export async function seedTranscripts(services: StandIns): Promise<void> {
  for (const sample of SAMPLES) {
    await saveSampleTranscript(services, sample);
  }
}
