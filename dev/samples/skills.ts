import type { SampleSeeder } from './sampleSeeder';

export const SKILL_SAMPLES: SampleSeeder[] = [];
