import { startDownload } from '../../../test/helpers/modelLibrary';
import { flushPromises, startRuntime } from '../../../test/helpers/testRuntime';
import { deleteStoredData } from '../../services/storage/appStorage';

test('deleting all data during a download leaves no file, record or notification', async () => {
  const runtime = startRuntime();
  const { services } = runtime;
  services.transport.addFault({ kind: 'stall', offsetBytes: 100e6 });
  await startDownload(runtime, 'qwen-3-0.6b');

  await runtime.dispose();
  await deleteStoredData(services);
  await flushPromises();

  expect({
    paths: services.fileSystem.getPaths(),
    keys: services.storage.getAllKeys(),
    notification: services.backgroundTransfer.notification,
    isKeptAwake: services.display.isKeptAwake,
  }).toEqual({ paths: [], keys: [], notification: null, isKeptAwake: false });
});
