import { millisecondsInHour } from 'date-fns/constants';
import {
  allocateRunNumber,
  createPromptRunRecords,
} from '../../src/services/promptLab/promptRunRecords';
import {
  DEFAULT_DRAFT,
  buildPromptText,
} from '../../src/services/promptLab/templates';
import type { PromptRun } from '../../src/types/promptRun';
import type { AppServices } from '../../src/types/services';
import { createId } from '../../src/utils/id';
import { REWRITTEN_TEXTS, SUMMARY_TEXTS } from '../replies/promptLab';

const PARAMS = { temperature: 0, topK: 40, topP: 0.95, maxTokens: 512 };

export function savePromptRun(
  { storage, clock }: AppServices,
  changes: Partial<PromptRun> = {},
  ageMs = 0,
): PromptRun {
  const timeMs = clock.getTime() - ageMs;
  const {
    template = 'rewrite',
    options = DEFAULT_DRAFT.options,
    input = 'The report is late. Send it by Friday or we miss the launch.',
  } = changes;
  const run: PromptRun = {
    id: createId(timeMs),
    number: allocateRunNumber(storage),
    modelId: 'gemma-4-e2b',
    modelName: 'Gemma 4 E2B',
    template,
    options,
    input,
    prompt: buildPromptText({ template, options, input }),
    params: PARAMS,
    output: REWRITTEN_TEXTS[0],
    tokensPerSec: 24.9,
    ttftMs: 320,
    status: 'done',
    createdAt: new Date(timeMs).toISOString(),
    ...changes,
  };
  createPromptRunRecords(storage).save(run);
  return run;
}

const SAMPLE_RUNS: Partial<PromptRun>[] = [
  {
    template: 'freeForm',
    input: 'Invent three names for a plant shop.',
    output: '1. **Root & Ramble**\n2. **The Glass',
    modelId: 'gemma-3-1b',
    modelName: 'Gemma 3 1B',
    status: 'stopped',
    tokensPerSec: 38.2,
  },
  {
    template: 'summarize',
    input:
      'A cloche is a glass cover that shields a young plant from frost and wind. Market gardeners around Paris used thousands of them to sell lettuce in early spring.',
    output: SUMMARY_TEXTS[0],
  },
  {},
  {
    params: { ...PARAMS, temperature: 1.2 },
    output: REWRITTEN_TEXTS[1],
    tokensPerSec: 24.1,
  },
];

export function seedPromptRuns(services: AppServices): void {
  SAMPLE_RUNS.forEach((changes, index) =>
    savePromptRun(
      services,
      changes,
      (SAMPLE_RUNS.length - index) * 9 * millisecondsInHour,
    ),
  );
}
