import { type GgufFile, type Metadata, prefixKeys } from './gguf';
import { createTensorBuilder, type TensorBuilder } from './tensorBuilder';

const WIDTH = 32;
const FEED_FORWARD_WIDTH = 64;
const PATCH_SIZE = 16;
const MEL_BIN_COUNT = 128;
const ATTENTION_MATRICES = ['attn_q', 'attn_k', 'attn_v', 'attn_out'];

/** One transformer block. */
function addVisionEncoder(builder: TensorBuilder, textWidth: number): void {
  const { addConstant, addRandom } = builder;
  addRandom('v.patch_embd.weight', [PATCH_SIZE, PATCH_SIZE, 3, WIDTH], 0.05);
  addRandom('v.position_embd.weight', [WIDTH, 1024, 2], 0.05);
  for (const name of ATTENTION_MATRICES) {
    addRandom(`v.blk.0.${name}.weight`, [WIDTH, WIDTH]);
  }
  addConstant('v.blk.0.ln1.weight', [WIDTH]);
  addConstant('v.blk.0.ln2.weight', [WIDTH]);
  addRandom('v.blk.0.ffn_up.weight', [WIDTH, FEED_FORWARD_WIDTH]);
  addRandom('v.blk.0.ffn_down.weight', [FEED_FORWARD_WIDTH, WIDTH]);
  addRandom('mm.input_projection.weight', [WIDTH, textWidth]);
}

/** One conformer block, after two convolutions that each halve the mel bins. */
function addAudioEncoder(builder: TensorBuilder, textWidth: number): void {
  const { addConstant, addRandom } = builder;
  const channelCount = 4;
  addRandom('a.conv1d.0.weight', [3, 3, 1, channelCount]);
  addRandom('a.conv1d.1.weight', [3, 3, channelCount, channelCount]);
  addRandom('a.input_projection.weight', [
    (channelCount * MEL_BIN_COUNT) / 4,
    WIDTH,
  ]);
  for (const name of [...ATTENTION_MATRICES, 'attn_k_rel', 'conv_pw2']) {
    addRandom(`a.blk.0.${name}.weight`, [WIDTH, WIDTH]);
  }
  for (const name of ['ffn_norm', 'ffn_norm_1', 'conv_norm', 'norm_conv']) {
    addConstant(`a.blk.0.${name}.weight`, [WIDTH]);
  }
  for (const suffix of ['', '_1']) {
    addRandom(`a.blk.0.ffn_up${suffix}.weight`, [WIDTH, FEED_FORWARD_WIDTH]);
    addRandom(`a.blk.0.ffn_down${suffix}.weight`, [FEED_FORWARD_WIDTH, WIDTH]);
  }
  addRandom('a.blk.0.conv_pw1.weight', [WIDTH, 2 * WIDTH]);
  addRandom('a.blk.0.conv_dw.weight', [5, WIDTH]);
  addRandom('mm.a.input_projection.weight', [WIDTH, textWidth]);
}

/** A Gemma 4 vision and audio projector for a model whose embeddings have `textWidth` values. */
export function createProjector(textWidth: number): GgufFile {
  const builder = createTensorBuilder(3);
  addVisionEncoder(builder, textWidth);
  addAudioEncoder(builder, textWidth);
  const encoderMetadata: Metadata = {
    embedding_length: WIDTH,
    feed_forward_length: FEED_FORWARD_WIDTH,
    block_count: 1,
    projection_dim: textWidth,
    'attention.head_count': 2,
    'attention.layer_norm_epsilon': { type: 'f32', value: 1e-6 },
  };
  const metadata = {
    'general.architecture': 'clip',
    'clip.has_vision_encoder': true,
    'clip.has_audio_encoder': true,
    ...prefixKeys('clip.vision', {
      ...encoderMetadata,
      projector_type: 'gemma4v',
      image_size: 224,
      patch_size: PATCH_SIZE,
      image_mean: { type: 'f32', value: [0, 0, 0] },
      image_std: { type: 'f32', value: [1, 1, 1] },
    }),
    ...prefixKeys('clip.audio', {
      ...encoderMetadata,
      projector_type: 'gemma4a',
      num_mel_bins: MEL_BIN_COUNT,
    }),
  };
  return { metadata, tensors: builder.tensors };
}
