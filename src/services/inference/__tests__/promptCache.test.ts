import { startRuntimeWithModel } from '../../../../test/helpers/testRuntime';
import { CACHE_SAVE_DELAY_MS } from '../inferenceRunner';
import { getCachePath, MAX_PROMPT_CACHE_BYTES } from '../promptCache';

async function createCachedConversation({ stores }) {
  stores.chatConversation.getState().startConversation();
  await stores.chatConversation.getState().sendMessage('Hello');
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
  return stores.chatConversation.getState().conversation.id;
}

async function continueAfterRestart(
  runtime,
  conversationId,
  { prepare, loadOptions } = {},
) {
  const relaunched = runtime.restart(prepare);
  await relaunched.context.modelSession.load(runtime.model, loadOptions);
  relaunched.stores.chatConversation
    .getState()
    .openConversation(conversationId);
  await relaunched.stores.chatConversation.getState().sendMessage('And then?');
  return relaunched;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores the cache file of a conversation after a restart', async () => {
  const runtime = await startRuntimeWithModel();

  const { engine } = await continueAfterRestart(
    runtime,
    await createCachedConversation(runtime),
  );

  expect(engine.calls.slice(-2)).toEqual(['restoreCache', 'generate']);
});

test('ignores a cache file that was written with other engine settings', async () => {
  const runtime = await startRuntimeWithModel();
  const loadOptions = { settings: { contextLength: 2048 } };

  const { engine } = await continueAfterRestart(
    runtime,
    await createCachedConversation(runtime),
    { loadOptions },
  );

  expect(engine.calls).not.toContain('restoreCache');
});

test('answers although the cache file is corrupt', async () => {
  const runtime = await startRuntimeWithModel();
  const conversationId = await createCachedConversation(runtime);

  const { stores } = await continueAfterRestart(runtime, conversationId, {
    prepare: services =>
      services.fileSystem.putFile(getCachePath(conversationId), 'garbage'),
  });

  expect(stores.chatConversation.getState().messages.at(-1).status).toBe(
    'done',
  );
});

test('deletes the cache file with its conversation', async () => {
  const runtime = await startRuntimeWithModel();
  const conversationId = await createCachedConversation(runtime);

  await runtime.stores.chatConversation
    .getState()
    .deleteConversation(conversationId);

  expect(runtime.services.fileSystem.getPaths('prompt-cache')).toEqual([]);
});

test('leaves no file when the conversation is deleted during the save', async () => {
  const runtime = await startRuntimeWithModel();
  const save = runtime.engine.holdNext('saveCache');
  const conversationId = await createCachedConversation(runtime);

  await runtime.stores.chatConversation
    .getState()
    .deleteConversation(conversationId);
  save.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.services.fileSystem.getPaths('prompt-cache')).toEqual([]);
});

test('deletes the cache files with their model', async () => {
  const runtime = await startRuntimeWithModel();
  await createCachedConversation(runtime);

  await runtime.stores.models.getState().deleteModel(runtime.model.id);

  expect(runtime.services.fileSystem.getPaths('prompt-cache')).toEqual([]);
});

test('evicts the least recently used file above the size cap', async () => {
  const runtime = await startRuntimeWithModel();
  const { fileSystem } = runtime.services;
  runtime.engine.saveCache = async path =>
    fileSystem.putFile(
      fileSystem.getRelativePath(path),
      'KV cache',
      0.4 * MAX_PROMPT_CACHE_BYTES,
    );

  const ids = [];
  for (let count = 0; count < 3; count += 1) {
    ids.push(await createCachedConversation(runtime));
  }

  expect(fileSystem.getPaths('prompt-cache')).toEqual(
    ids.slice(1).map(getCachePath),
  );
});

test('writes no cache file when storage is low', async () => {
  const runtime = await startRuntimeWithModel();
  runtime.services.fileSystem.setFreeBytes(600e6);

  await createCachedConversation(runtime);

  expect(runtime.engine.calls).not.toContain('saveCache');
});

test("never saves one conversation's tokens in the file of another", async () => {
  const runtime = await startRuntimeWithModel();
  const { stores, engine, services } = runtime;
  const getChat = stores.chatConversation.getState;
  await createCachedConversation(runtime);
  getChat().startConversation();
  const counting = engine.holdNext('countTokens');
  void getChat().sendMessage('Stopped before it is evaluated');
  await jest.advanceTimersByTimeAsync(0);

  services.lifecycle.setForeground(false);
  counting.resolve();
  services.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);

  expect(services.fileSystem.getPaths()).not.toContain(
    getCachePath(getChat().conversation.id),
  );
});
