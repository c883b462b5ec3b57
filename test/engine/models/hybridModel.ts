import { TINY_SHAPE } from './gemmaLayers';
import { type GgufFile, prefixKeys } from './gguf';
import { restrictToAlphanumeric } from './outputRows';
import { createTensorBuilder } from './tensorBuilder';
import { createTokenizerMetadata, createVocabulary } from './vocabulary';

const HEAD_COUNT = 2;
const CONVOLUTION_LENGTH = 3;
/** A layer without key-value heads is recurrent. */
const KEY_VALUE_HEAD_COUNTS = [0, 1, 0, 1];

/** LFM2 mixes recurrent and attention layers. As in Qwen3.5, its state cannot be rolled back. */
export function createHybridModel(): GgufFile {
  const { width, feedForwardWidth, vocabularySize } = TINY_SHAPE;
  const headWidth = width / HEAD_COUNT;
  const vocabulary = createVocabulary(vocabularySize);
  const { tensors, addConstant, addRandom } = createTensorBuilder(4);

  addRandom('token_embd.weight', [width, vocabulary.length]);
  addConstant('token_embd_norm.weight', [width]);
  restrictToAlphanumeric(
    addRandom('output.weight', [width, vocabulary.length], 0.6),
    vocabulary,
  );
  KEY_VALUE_HEAD_COUNTS.forEach((headCount, layerIndex) => {
    const getName = (name: string): string =>
      `blk.${layerIndex}.${name}.weight`;
    addConstant(getName('attn_norm'), [width]);
    if (headCount === 0) {
      addRandom(getName('shortconv.conv'), [CONVOLUTION_LENGTH, width]);
      addRandom(getName('shortconv.in_proj'), [width, 3 * width]);
      addRandom(getName('shortconv.out_proj'), [width, width]);
    } else {
      addConstant(getName('attn_q_norm'), [headWidth], 2);
      addConstant(getName('attn_k_norm'), [headWidth]);
      addRandom(getName('attn_q'), [width, width]);
      addRandom(getName('attn_k'), [width, headWidth]);
      addRandom(getName('attn_v'), [width, headWidth]);
      addRandom(getName('attn_output'), [width, width]);
    }
    addConstant(getName('ffn_norm'), [width]);
    addRandom(getName('ffn_gate'), [width, feedForwardWidth]);
    addRandom(getName('ffn_up'), [width, feedForwardWidth]);
    addRandom(getName('ffn_down'), [feedForwardWidth, width]);
  });

  const metadata = {
    'general.architecture': 'lfm2',
    ...prefixKeys('lfm2', {
      context_length: 32_768,
      embedding_length: width,
      block_count: KEY_VALUE_HEAD_COUNTS.length,
      feed_forward_length: feedForwardWidth,
      'shortconv.l_cache': CONVOLUTION_LENGTH,
      'attention.head_count': HEAD_COUNT,
      'attention.head_count_kv': { type: 'i32', value: KEY_VALUE_HEAD_COUNTS },
      'attention.layer_norm_rms_epsilon': { type: 'f32', value: 1e-6 },
    }),
    ...createTokenizerMetadata(vocabulary),
  };
  return { metadata, tensors };
}
