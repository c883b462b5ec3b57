import {
  flushPromises,
  startRuntime,
} from '../../../../test/helpers/testRuntime';

test('stores the schema version on the first launch', () => {
  expect(startRuntime().services.storage.getString('schemaVersion')).toBe('1');
});

test('ignores a write that arrives after the stores were disposed', async () => {
  const { context, dispose, services } = startRuntime();
  await dispose();

  context.services.storage.setString('late', 'value');

  expect(services.storage.getString('late')).toBeUndefined();
});

test('deletes the temporary files of an earlier launch', async () => {
  const runtime = startRuntime();
  runtime.services.fileSystem.putFile(
    runtime.context.createTemporaryPath(),
    'content',
  );

  const { services } = runtime.restart();
  await flushPromises();

  expect(services.fileSystem.getPaths()).toEqual([]);
});
