import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLlamaEngine } from '../../../src/native/engine/llamaEngine';
import type {
  ChatPrompt,
  EngineLoadOptions,
  GenerationRequest,
  InferenceEngine,
  Prompt,
  PromptMessage,
} from '../../../src/types/engine';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Runs after the test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'cloche-engine-'));
  addCleanup(() => rmSync(directory, { recursive: true, maxRetries: 3 }));
  return directory;
}

export function writeTemporaryFile(content: string | Uint8Array): string {
  const path = join(createTemporaryDirectory(), 'file');
  writeFileSync(path, content);
  return path;
}

/** With a float32 cache and no flash attention, output does not depend on how a prompt was batched. */
export function createTestEngine(): InferenceEngine {
  const engine = createLlamaEngine({ cacheType: 'f32', flashAttention: 'off' });
  addCleanup(engine.unload);
  return engine;
}

export function createLoadOptions(
  weightsPath: string,
  options: Partial<EngineLoadOptions> = {},
): EngineLoadOptions {
  return {
    weightsPath,
    backend: 'cpu',
    threadCount: 1,
    contextLength: 4096,
    ...options,
  };
}

export async function loadTestEngine(
  weightsPath: string,
  options?: Partial<EngineLoadOptions>,
): Promise<InferenceEngine> {
  const engine = createTestEngine();
  await engine.load(createLoadOptions(weightsPath, options), () => {});
  return engine;
}

/** A string is a user message at an even index and an answer at an odd one. */
export function createChat(
  messages: (string | PromptMessage)[],
  options: Partial<ChatPrompt> = {},
): ChatPrompt {
  return {
    kind: 'chat',
    messages: messages.map((message, index) =>
      typeof message === 'string'
        ? { role: index % 2 === 0 ? 'user' : 'assistant', text: message }
        : message,
    ),
    isThinkingEnabled: false,
    ...options,
  };
}

export function createGreedyRequest(
  prompt: Prompt,
  maxTokens = 32,
): GenerationRequest {
  return { prompt, params: { temperature: 0, topK: 40, topP: 1, maxTokens } };
}

export function generateGreedily(
  engine: InferenceEngine,
  prompt: Prompt,
  maxTokens?: number,
) {
  return engine.generate(createGreedyRequest(prompt, maxTokens), () => {});
}

/** The output for `prompt` on an empty cache. */
export async function generateCold(
  engine: InferenceEngine,
  prompt: Prompt,
  maxTokens?: number,
): Promise<string> {
  await engine.clearCache();
  return (await generateGreedily(engine, prompt, maxTokens)).text;
}

/** Text without repetition that is `tokenCount` tokens long for the test models. */
export function createFillerText(tokenCount: number, seed = 0): string {
  return Array.from({ length: tokenCount }, (_, index) => index + seed)
    .join(',')
    .slice(0, tokenCount);
}
