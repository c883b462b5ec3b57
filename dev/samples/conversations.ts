import type { SampleSeeder } from './sampleSeeder';

export const CONVERSATION_SAMPLES: SampleSeeder[] = [];
