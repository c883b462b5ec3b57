import { DEV_CATALOG, DEV_CATALOG_URL, GENERATED_MODELS } from './devCatalog';
import {
  createJsonResponse,
  createRedirect,
  type HostHandler,
} from './hostHandler';
import { serveFile } from './serveFile';

const STORAGE_HOST = 'blobs.example.com';
const FILES = GENERATED_MODELS.flatMap(model => model.files);

/** The catalog's static host, and a registry that redirects each blob to a signed URL. */
export const MODEL_HOSTS: HostHandler[] = [
  ({ url }) =>
    url.href === DEV_CATALOG_URL ? createJsonResponse(DEV_CATALOG) : undefined,
  ({ url }) => {
    const model = GENERATED_MODELS.find(({ entry }) =>
      entry.manifest?.urls.includes(url.href),
    );
    return model && { status: 200, body: model.manifestText };
  },
  ({ url }) => {
    const file = FILES.find(candidate => candidate.url === url.href);
    return (
      file &&
      createRedirect(
        `https://${STORAGE_HOST}/${file.sha256}?signature=valid`,
        307,
      )
    );
  },
  request => {
    const { host, pathname, searchParams } = request.url;
    const file = FILES.find(
      ({ sha256 }) => host === STORAGE_HOST && pathname === `/${sha256}`,
    );
    if (file === undefined) {
      return undefined;
    }
    return searchParams.get('signature') === 'valid'
      ? serveFile(request, file.bytes, file.sizeBytes)
      : { status: 403, body: 'Invalid signature' };
  },
];
