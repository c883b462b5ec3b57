import type { SampleSeeder } from './sampleSeeder';

export const PROMPT_LAB_SAMPLES: SampleSeeder[] = [];
