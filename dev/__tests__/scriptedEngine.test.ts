import { startRuntimeWithModel } from '../../test/helpers/testRuntime';
import { createGgufBytes } from '../standIns/gguf';

const REQUEST = {
  prompt: {
    kind: 'chat',
    messages: [{ role: 'user', text: 'Hello' }],
    isThinkingEnabled: true,
  },
  params: { temperature: 0, topK: 1, topP: 1, maxTokens: 16 },
};

test('streams the reasoning and the text of a queued reply', async () => {
  const { engine } = await startRuntimeWithModel();
  engine.queueReply({ reasoning: 'A greeting.', text: 'Hi there' });

  expect(await engine.generate(REQUEST, () => {})).toMatchObject({
    reasoning: 'A greeting.',
    text: 'Hi there',
    finishReason: 'complete',
  });
});

test('ends a reply at maxTokens', async () => {
  const { engine } = await startRuntimeWithModel();
  engine.queueReply('word '.repeat(40));

  expect(await engine.generate(REQUEST, () => {})).toMatchObject({
    outputTokenCount: 16,
    finishReason: 'maxTokens',
  });
});

test('returns the partial text after a stop', async () => {
  const { engine } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const result = engine.generate(REQUEST, () => {});
  await reply.emitTokens(['One, ', 'two']);

  engine.stop();

  expect(await result).toMatchObject({
    text: 'One, two',
    finishReason: 'stopped',
  });
});

test('rejects a call that overlaps another', async () => {
  const { engine } = await startRuntimeWithModel();
  engine.holdNext('prefill');
  void engine.prefill(REQUEST.prompt);

  await expect(engine.clearCache()).rejects.toThrow(
    'clearCache overlaps prefill',
  );
});

test('rejects a second load without an unload', async () => {
  const { engine } = await startRuntimeWithModel();

  await expect(engine.load(engine.loads[0], () => {})).rejects.toThrow(
    'without unloading',
  );
});

test('reads every value of a GGUF header as a string', async () => {
  const { engine, services } = await startRuntimeWithModel();
  services.fileSystem.putFile(
    'model.gguf',
    createGgufBytes({ name: 'Tiny', length: 512, causal: false }),
  );

  const header = await engine.readModelHeader(
    services.fileSystem.getAbsolutePath('model.gguf'),
  );

  expect(header).toEqual({
    version: '3',
    name: 'Tiny',
    length: '512',
    causal: 'false',
  });
});
