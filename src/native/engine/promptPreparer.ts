import { RNLLAMA_MTMD_DEFAULT_MEDIA_MARKER as MEDIA_MARKER } from 'llama.rn';
import type { MediaAttachment, Prompt } from '../../types/engine';
import type { LoadedModel } from './loadModel';
import {
  type RenderedPrompt,
  renderPrompt,
  renderPromptPrefix,
} from './renderPrompt';

export interface MeasuredPrompt extends RenderedPrompt {
  tokenCount: number;
}

export interface PromptPreparer {
  /** Keeps the result for the next call with an equal prompt. */
  measurePrompt(prompt: Prompt): Promise<MeasuredPrompt>;
  measurePrefix(prompt: Prompt): Promise<MeasuredPrompt>;
  /** Returns and forgets the measured prompt when it is equal; otherwise renders `prompt`. */
  takePrompt(prompt: Prompt): Promise<RenderedPrompt>;
}

export function createPromptPreparer({
  context,
  addedTokenCount,
}: LoadedModel): PromptPreparer {
  let lastMeasured: { key: string; prompt: MeasuredPrompt } | undefined;
  // Counting decodes the file. An image keeps its content, and is part of every later turn.
  const imageTokenCounts = new Map<string, number>();

  async function countMediaTokens(media: MediaAttachment): Promise<number> {
    const knownCount = imageTokenCounts.get(media.path);
    if (knownCount !== undefined) {
      return knownCount;
    }
    const { tokens } = await context.tokenize(MEDIA_MARKER, {
      media_paths: [media.path],
    });
    // With media, `tokenize` does include the added tokens.
    const tokenCount = tokens.length - addedTokenCount;
    if (media.kind === 'image') {
      imageTokenCounts.set(media.path, tokenCount);
    }
    return tokenCount;
  }

  async function addTokenCount(
    prompt: RenderedPrompt,
  ): Promise<MeasuredPrompt> {
    let tokenCount = addedTokenCount;
    for (const text of prompt.text.split(MEDIA_MARKER)) {
      tokenCount += (await context.tokenize(text)).tokens.length;
    }
    for (const media of prompt.media) {
      tokenCount += await countMediaTokens(media);
    }
    return { ...prompt, tokenCount };
  }

  return {
    async measurePrompt(prompt) {
      const key = JSON.stringify(prompt);
      if (lastMeasured?.key !== key) {
        const rendered = await renderPrompt(context, prompt);
        lastMeasured = { key, prompt: await addTokenCount(rendered) };
      }
      return lastMeasured.prompt;
    },
    async measurePrefix(prompt) {
      return addTokenCount(await renderPromptPrefix(context, prompt));
    },
    async takePrompt(prompt) {
      const measured = lastMeasured;
      lastMeasured = undefined;
      return measured?.key === JSON.stringify(prompt)
        ? measured.prompt
        : renderPrompt(context, prompt);
    },
  };
}
