import { AUDIO_SAMPLES } from './audio';
import { BENCHMARK_SAMPLES } from './benchmark';
import { COMMAND_SAMPLES } from './commands';
import { CONVERSATION_SAMPLES } from './conversations';
import { MODEL_SAMPLES } from './models';
import { PROMPT_LAB_SAMPLES } from './promptLab';
import type { SampleSeeder } from './sampleSeeder';
import { SKILL_SAMPLES } from './skills';

export const SAMPLE_SEEDERS: SampleSeeder[] = [
  ...MODEL_SAMPLES,
  ...CONVERSATION_SAMPLES,
  ...PROMPT_LAB_SAMPLES,
  ...BENCHMARK_SAMPLES,
  ...COMMAND_SAMPLES,
  ...SKILL_SAMPLES,
  ...AUDIO_SAMPLES,
];
