import { createTestServices } from '../../test/helpers/testServices';
import { GENERATED_MODELS } from '../hosts/devCatalog';
import { HOST_HANDLERS } from '../hosts/hostHandlers';
import { startHostServer } from '../hosts/hostServer';

const FILE = GENERATED_MODELS[0].files[0];
const SIGNED_URL = `https://blobs.example.com/${FILE.sha256}?signature=valid`;

let server;
beforeAll(async () => {
  server = await startHostServer(HOST_HANDLERS);
});
afterAll(() => server.close());

describe.each(['in the process', 'through the local server'])(
  'the transport, %s',
  route => {
    function createClient() {
      const services = createTestServices(
        route === 'in the process' ? {} : { serverUrl: server.url },
      );
      const sendRequest = (url, range, changes = {}) =>
        services.transport.send({
          url,
          method: 'GET',
          headers: { Range: `bytes=${range}` },
          destinationPath: 'body',
          isBackgroundAllowed: false,
          signal: new AbortController().signal,
          onProgress() {},
          ...changes,
        });
      return { ...services, sendRequest };
    }

    test('reports a redirect without following it', async () => {
      const response = await createClient().sendRequest(FILE.url, '0-');

      expect(response).toMatchObject({
        status: 307,
        headers: { location: SIGNED_URL },
      });
    });

    test('delivers ranges that join into a file with the size and digest of the catalog', async () => {
      const { sendRequest, fileSystem } = createClient();

      for (const range of ['0-999', '1000-1234567890', '1234567891-']) {
        await sendRequest(SIGNED_URL, range);
        await fileSystem.appendFile('body', 'joined');
      }

      expect([
        await fileSystem.getSize('joined'),
        await fileSystem.computeSha256('joined'),
      ]).toEqual([FILE.sizeBytes, FILE.sha256]);
    });

    test('drops the connection once for a scheduled drop', async () => {
      const { sendRequest, transport } = createClient();
      transport.addFault({ kind: 'drop', offsetBytes: 1e9 });

      await expect(sendRequest(SIGNED_URL, '0-')).rejects.toBeDefined();
      await expect(sendRequest(SIGNED_URL, '0-')).resolves.toMatchObject({
        status: 206,
      });
    });

    test('keeps a stalled response open until it is aborted', async () => {
      const { sendRequest, transport } = createClient();
      const controller = new AbortController();
      transport.addFault({ kind: 'stall', offsetBytes: 1e9 });

      const response = sendRequest(SIGNED_URL, '0-', {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      });

      await expect(response).rejects.toBeDefined();
    });

    test('corrupts the body for a wrong checksum', async () => {
      const { sendRequest, transport, fileSystem } = createClient();
      transport.addFault({ kind: 'wrongChecksum', offsetBytes: 0 });

      await sendRequest(SIGNED_URL, '0-');

      expect(await fileSystem.computeSha256('body')).not.toBe(FILE.sha256);
    });
  },
);
