import {
  flushPromises,
  startRuntimeWithModel,
} from '../../../../test/helpers/testRuntime';
import { createGreedyParams } from '../generationParams';
import { OUTPUT_BATCH_MS } from '../outputStream';

function createRequest(
  text = 'Hello',
  { maxTokens = 256, isThinkingEnabled = false } = {},
) {
  return {
    prompt: {
      kind: 'chat',
      messages: [{ role: 'user', text }],
      isThinkingEnabled,
    },
    params: createGreedyParams(maxTokens),
  };
}

afterEach(() => jest.useRealTimers());

test('delivers the first token at once and the following ones as a batch', async () => {
  jest.useFakeTimers();
  const { context, engine } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const texts = [];
  void context.inference.generate(createRequest(), {
    onOutput: output => texts.push(output.text),
  });

  await reply.emitTokens(['a', 'b', 'c']);
  expect(texts).toEqual(['a']);
  await jest.advanceTimersByTimeAsync(OUTPUT_BATCH_MS);
  expect(texts).toEqual(['a', 'abc']);
});

test('resolves a stopped generation with every token so far', async () => {
  const { context, engine } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const controller = new AbortController();
  const result = context.inference.generate(createRequest(), {
    signal: controller.signal,
  });
  await reply.emitTokens(['One, ', 'two']);

  controller.abort();

  expect(await result).toMatchObject({
    text: 'One, two',
    finishReason: 'stopped',
  });
});

test('never starts a generation that was stopped while it waited', async () => {
  const { context, engine } = await startRuntimeWithModel();
  const controller = new AbortController();
  const result = context.inference.generate(createRequest(), {
    signal: controller.signal,
  });

  controller.abort();
  await result;
  await flushPromises();

  expect(engine.requests).toEqual([]);
});

test('stops a generation before it releases the model', async () => {
  const { context, engine } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const result = context.inference.generate(createRequest());
  await reply.emitTokens(['One']);

  await context.modelSession.unload();

  expect(await result).toMatchObject({ text: 'One', finishReason: 'stopped' });
  expect(engine.loadedOptions).toBeNull();
});

test('stops a generation when the app leaves the foreground', async () => {
  const { context, engine, services } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const result = context.inference.generate(createRequest());
  await reply.emitTokens(['One']);

  services.lifecycle.setForeground(false);

  expect((await result).finishReason).toBe('stopped');
});

test('holds a request that is made in the background until the app returns', async () => {
  const { context, engine, services } = await startRuntimeWithModel();
  services.lifecycle.setForeground(false);
  const result = context.inference.generate(createRequest());
  await flushPromises();
  expect(engine.requests).toEqual([]);

  services.lifecycle.setForeground(true);

  expect((await result).finishReason).toBe('complete');
});

test('keeps the screen on exactly while it generates', async () => {
  const { context, engine, services } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const result = context.inference.generate(createRequest());
  expect(services.display.isKeptAwake).toBe(true);

  await reply.finish();
  await result;

  expect(services.display.isKeptAwake).toBe(false);
});

test('reloads the model after a generation error', async () => {
  const { context, engine } = await startRuntimeWithModel();
  engine.failNext('generate');

  await expect(
    context.inference.generate(createRequest()),
  ).rejects.toMatchObject({ code: 'generationFailed' });
  await context.inference.generate(createRequest());

  expect(engine.loads).toHaveLength(2);
});

test('refuses a prompt that exceeds the context', async () => {
  const { context } = await startRuntimeWithModel({
    modelChanges: { contextLength: 512 },
  });

  await expect(
    context.inference.generate(createRequest('word '.repeat(600))),
  ).rejects.toMatchObject({ code: 'promptTooLong' });
});

test('clamps maxTokens to the room that the prompt leaves', async () => {
  const { context, engine } = await startRuntimeWithModel({
    modelChanges: { contextLength: 512 },
  });

  const { promptTokenCount } = await context.inference.generate(
    createRequest('Hello', { maxTokens: 4096 }),
  );

  expect(engine.requests[0].params.maxTokens).toBe(512 - promptTokenCount);
});

test('leaves a third of the output limit for the answer when thinking', async () => {
  const { context, engine } = await startRuntimeWithModel();

  await context.inference.generate(
    createRequest('Hello', { maxTokens: 300, isThinkingEnabled: true }),
  );

  expect(engine.requests[0].thinkingBudgetTokens).toBe(200);
});

test('lets a request take over from a running prefill', async () => {
  const { context, engine } = await startRuntimeWithModel();
  engine.holdNext('prefill');
  void context.inference.prefill(createRequest().prompt);
  await flushPromises();

  const result = await context.inference.generate(createRequest());

  expect(result.finishReason).toBe('complete');
});

test('does not prefill in low-power mode', async () => {
  const { context, engine, services } = await startRuntimeWithModel();
  services.device.isLowPower = true;

  await context.inference.prefill(createRequest().prompt);

  expect(engine.prefills).toEqual([]);
});

test('does not reload the model for every prefill when each one fails', async () => {
  const { stores, engine } = await startRuntimeWithModel();
  engine.failNext('prefill');
  engine.failNext('prefill');

  stores.skillsConversation
    .getState()
    .prefillWhileVisible(new AbortController().signal);
  await flushPromises();

  expect(engine.loads).toHaveLength(2);
});

test('prefills again after a generation has followed a failed prefill', async () => {
  const { context, engine } = await startRuntimeWithModel();
  engine.failNext('prefill');
  await context.inference.prefill(createRequest().prompt);
  await context.inference.generate(createRequest());

  await context.inference.prefill(createRequest().prompt);

  expect(engine.prefills).toHaveLength(2);
});
