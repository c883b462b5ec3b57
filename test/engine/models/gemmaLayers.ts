import { type Metadata, prefixKeys } from './gguf';
import type { TensorBuilder } from './tensorBuilder';

const HEAD_COUNT = 4;

export type GemmaArchitecture = 'gemma3' | 'gemma4' | 'gemma4-assistant';

export interface ModelShape {
  width: number;
  headWidth: number;
  feedForwardWidth: number;
  /** One entry per layer: true for sliding-window attention, false for global. */
  slidingLayers: boolean[];
  vocabularySize: number;
}

export const TINY_SHAPE: ModelShape = {
  width: 128,
  headWidth: 32,
  feedForwardWidth: 128,
  slidingLayers: [true, true, true, false],
  vocabularySize: 400,
};

/** The dimensions of Gemma 3 270M: 268 million parameters. */
export const TIMING_SHAPE: ModelShape = {
  width: 640,
  headWidth: 256,
  feedForwardWidth: 2048,
  slidingLayers: Array.from({ length: 18 }, (_, index) => index % 6 !== 5),
  vocabularySize: 262_144,
};

export function createGemmaMetadata(
  architecture: GemmaArchitecture,
  shape: ModelShape,
): Metadata {
  const gemma4Metadata: Metadata = {
    embedding_length_per_layer_input: 0,
    'attention.key_length_swa': shape.headWidth,
    'attention.value_length_swa': shape.headWidth,
    'attention.sliding_window_pattern': {
      type: 'bool',
      value: shape.slidingLayers,
    },
  };
  return {
    'general.architecture': architecture,
    ...prefixKeys(architecture, {
      context_length: 32_768,
      embedding_length: shape.width,
      block_count: shape.slidingLayers.length,
      feed_forward_length: shape.feedForwardWidth,
      'attention.head_count': HEAD_COUNT,
      'attention.head_count_kv': 1,
      'attention.key_length': shape.headWidth,
      'attention.value_length': shape.headWidth,
      'attention.sliding_window': 512,
      'attention.layer_norm_rms_epsilon': { type: 'f32', value: 1e-6 },
      'rope.freq_base': { type: 'f32', value: 1e6 },
      'rope.freq_base_swa': { type: 'f32', value: 1e4 },
      ...(architecture === 'gemma3' ? {} : gemma4Metadata),
    }),
  };
}

interface LayerOptions {
  architecture: GemmaArchitecture;
  /** Scale of each layer's contribution. Near 0, the last token alone decides the next one. */
  gain: number;
  isQuantized?: boolean;
}

/** Adds every tensor but the embeddings and the output matrix. */
export function addGemmaLayers(
  builder: TensorBuilder,
  { width, headWidth, feedForwardWidth, slidingLayers }: ModelShape,
  { architecture, gain, isQuantized }: LayerOptions,
): void {
  const { addConstant } = builder;
  const addMatrix = isQuantized ? builder.addQuantized : builder.addRandom;
  addConstant('output_norm.weight', [width]);
  if (architecture !== 'gemma3') {
    addConstant('rope_freqs.weight', [headWidth / 2]);
  }
  for (const layerIndex of slidingLayers.keys()) {
    const getName = (name: string): string =>
      `blk.${layerIndex}.${name}.weight`;
    addConstant(getName('attn_norm'), [width]);
    addConstant(getName('attn_q_norm'), [headWidth], 4 / Math.sqrt(headWidth));
    addMatrix(getName('attn_q'), [width, headWidth * HEAD_COUNT]);
    addMatrix(getName('attn_output'), [headWidth * HEAD_COUNT, width]);
    // A drafter reads the keys and values of its target.
    if (architecture !== 'gemma4-assistant') {
      addConstant(getName('attn_k_norm'), [headWidth]);
      addMatrix(getName('attn_k'), [width, headWidth]);
      addMatrix(getName('attn_v'), [width, headWidth]);
    }
    addConstant(getName('post_attention_norm'), [width], gain);
    addConstant(getName('ffn_norm'), [width]);
    addMatrix(getName('ffn_gate'), [width, feedForwardWidth]);
    addMatrix(getName('ffn_up'), [width, feedForwardWidth]);
    addMatrix(getName('ffn_down'), [feedForwardWidth, width]);
    addConstant(getName('post_ffw_norm'), [width], gain);
    if (architecture !== 'gemma3') {
      addConstant(getName('layer_output_scale'), [1]);
    }
  }
}
