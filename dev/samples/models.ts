import type { SampleSeeder } from './sampleSeeder';

export const MODEL_SAMPLES: SampleSeeder[] = [];
