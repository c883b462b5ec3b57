import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOST_HANDLERS } from '../../../dev/hosts/hostHandlers';
import { startHostServer } from '../../../dev/hosts/hostServer';

/**
 * Bundles the preview once and serves it on a free port. A bundle opens faster
 * than the development server's modules, and ignores edits made during the run.
 */
export default async function startPreview() {
  // React reports misuse on the console only in its development build.
  process.env.NODE_ENV = 'development';
  const { build, preview } = await import('vite');
  const hostServer = await startHostServer(HOST_HANDLERS);
  const outDir = await mkdtemp(join(tmpdir(), 'cloche-preview-'));
  const config = {
    configFile: join(__dirname, '../../../dev/vite.config.mts'),
    logLevel: 'error' as const,
    define: { HOST_SERVER_URL: JSON.stringify(hostServer.url) },
    build: { outDir },
    preview: { port: 0 },
  };
  await build(config);
  const previewServer = await preview(config);
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return async () => {
    await Promise.all([previewServer.close(), hostServer.close()]);
    await rm(outDir, { recursive: true });
  };
}
