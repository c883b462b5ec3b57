import type { SampleSeeder } from './sampleSeeder';

export const COMMAND_SAMPLES: SampleSeeder[] = [];
