import type { GenerationParams, Model } from '../../types/model';

const DEFAULT_PARAMS: GenerationParams = {
  temperature: 0.7,
  topK: 40,
  topP: 0.95,
  maxTokens: 2048,
};

export function getRecommendedParams(model: Model): GenerationParams {
  return { ...DEFAULT_PARAMS, ...model.recommendedParams };
}

/** Always picks the most likely token. */
export function createGreedyParams(maxTokens: number): GenerationParams {
  return { temperature: 0, topK: 1, topP: 1, maxTokens };
}
