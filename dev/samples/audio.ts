import type { SampleSeeder } from './sampleSeeder';

export const AUDIO_SAMPLES: SampleSeeder[] = [];
