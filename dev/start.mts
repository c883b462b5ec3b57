import { join } from 'node:path';
import { createServer } from 'vite';
import { HOST_HANDLERS } from './hosts/hostHandlers';
import { startHostServer } from './hosts/hostServer';

const hostServer = await startHostServer(HOST_HANDLERS);
const previewServer = await createServer({
  configFile: join(import.meta.dirname, 'vite.config.mts'),
  define: { HOST_SERVER_URL: JSON.stringify(hostServer.url) },
});
await previewServer.listen();
previewServer.printUrls();
