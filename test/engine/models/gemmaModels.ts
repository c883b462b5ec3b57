import {
  addGemmaLayers,
  createGemmaMetadata,
  type ModelShape,
  TIMING_SHAPE,
  TINY_SHAPE,
} from './gemmaLayers';
import { type GgufFile, prefixKeys } from './gguf';
import { indexRows, restrictToTwoLetters } from './outputRows';
import { createSuccessorMap, type ReplyScript } from './replyScript';
import { createTensorBuilder } from './tensorBuilder';
import {
  createSubwords,
  createTokenizerMetadata,
  createVocabulary,
  type Token,
} from './vocabulary';

/** A random model whose next token depends on the whole prompt. */
export function createRandomModel(
  restrictOutput: (output: Float32Array, vocabulary: Token[]) => void,
): GgufFile {
  const vocabulary = createVocabulary(TINY_SHAPE.vocabularySize);
  const builder = createTensorBuilder(1);
  const rows: [number, number] = [TINY_SHAPE.width, vocabulary.length];
  builder.addRandom('token_embd.weight', rows);
  restrictOutput(builder.addRandom('output.weight', rows, 0.6), vocabulary);
  addGemmaLayers(builder, TINY_SHAPE, { architecture: 'gemma4', gain: 1 });
  const metadata = {
    ...createGemmaMetadata('gemma4', TINY_SHAPE),
    ...createTokenizerMetadata(vocabulary),
  };
  return { metadata, tensors: builder.tensors };
}

/** Large enough that the scripted token also wins when sampling at temperature 2. */
const SCRIPT_LOGIT_SCALE = 16;

/** The output row of each scripted token is the embedding of the token before it. */
export function createScriptedModel(
  script: ReplyScript,
  architecture: 'gemma3' | 'gemma4',
): GgufFile {
  const successors = createSuccessorMap(script);
  const vocabulary = createVocabulary(0, [...successors.values()]);
  const builder = createTensorBuilder(1);
  const rows: [number, number] = [TINY_SHAPE.width, vocabulary.length];
  const embeddings = builder.addRandom('token_embd.weight', rows);
  const output = builder.addRandom('output.weight', rows, 0);
  const getEmbedding = indexRows(embeddings, vocabulary);
  const getOutputRow = indexRows(output, vocabulary);
  for (const [token, successor] of successors) {
    const row = getOutputRow(successor);
    row.set(
      getEmbedding(token).map(
        (value, index) => (row[index] ?? 0) + SCRIPT_LOGIT_SCALE * value,
      ),
    );
  }
  addGemmaLayers(builder, TINY_SHAPE, { architecture, gain: 0.01 });
  const metadata = {
    ...createGemmaMetadata(architecture, TINY_SHAPE),
    ...createTokenizerMetadata(vocabulary),
  };
  return { metadata, tensors: builder.tensors };
}

/** Generates digits only: the embeddings are also the output matrix, and all other rows are attenuated. */
export function createTimingModel(): GgufFile {
  const subwords = createSubwords();
  const vocabulary = createVocabulary(TIMING_SHAPE.vocabularySize, subwords);
  const isGenerated = vocabulary.map(token => /^\d$/.test(token.text));
  const builder = createTensorBuilder(1);
  builder.addQuantized(
    'token_embd.weight',
    [TIMING_SHAPE.width, vocabulary.length],
    id => !isGenerated[id],
  );
  addGemmaLayers(builder, TIMING_SHAPE, {
    architecture: 'gemma4',
    gain: 4,
    isQuantized: true,
  });
  const metadata = {
    ...createGemmaMetadata('gemma4', TIMING_SHAPE),
    ...createTokenizerMetadata(vocabulary, subwords),
  };
  return { metadata, tensors: builder.tensors };
}

/** Drafts only "a" and "b". */
export function createDrafter(target: ModelShape): GgufFile {
  const architecture = 'gemma4-assistant';
  const shape = {
    ...target,
    width: 32,
    feedForwardWidth: 64,
    slidingLayers: [true, false],
  };
  const vocabulary = createVocabulary(shape.vocabularySize);
  const builder = createTensorBuilder(2);
  const { addRandom } = builder;
  restrictToTwoLetters(
    addRandom('token_embd.weight', [shape.width, vocabulary.length]),
    vocabulary,
  );
  addRandom('nextn.pre_projection.weight', [2 * target.width, shape.width]);
  addRandom('nextn.post_projection.weight', [shape.width, target.width]);
  addGemmaLayers(builder, shape, { architecture, gain: 1 });
  const metadata = {
    ...createGemmaMetadata(architecture, shape),
    ...prefixKeys(architecture, {
      embedding_length_out: target.width,
      nextn_predict_layers: shape.slidingLayers.length,
      'attention.shared_kv_layers': shape.slidingLayers.length,
    }),
    ...createTokenizerMetadata(vocabulary),
  };
  return { metadata, tensors: builder.tensors };
}
