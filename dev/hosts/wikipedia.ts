import {
  createJsonResponse,
  type HostHandler,
  type HostResponse,
} from './hostHandler';
import { createTowerPicture } from './towerPicture';

const SEARCH_PATH = '/w/rest.php/v1/search/page';
const SUMMARY_PATH = '/api/rest_v1/page/summary/';
const TOWER_THUMBNAIL_URL = 'https://upload.wikimedia.org/thumbnails/tower.bmp';

interface Page {
  title: string;
  /** A search finds the page when the query contains this. */
  keyword: string;
  extract: string;
  type?: 'disambiguation';
  thumbnailUrl?: string;
  /** Replaces the summary. */
  failure?: HostResponse;
}

const PAGES: Page[] = [
  {
    title: 'Eiffel Tower',
    keyword: 'eiffel',
    extract:
      "An iron lattice tower in Paris, built by the company of Gustave Eiffel for the 1889 World's Fair. Its engineers Maurice Koechlin and Émile Nouguier drew the first design.",
    thumbnailUrl: TOWER_THUMBNAIL_URL,
  },
  {
    title: 'Mercury',
    keyword: 'mercury',
    type: 'disambiguation',
    extract: 'Mercury may refer to:',
  },
  {
    title: 'Mercury (planet)',
    keyword: 'mercury',
    extract:
      'The smallest planet, and the one closest to the Sun. Its year lasts 88 days.',
  },
  {
    title: 'AC/DC',
    keyword: 'ac/dc',
    extract:
      'A rock band that Malcolm and Angus Young formed in Sydney in 1973.',
  },
  {
    title: 'Timeout',
    keyword: 'timeout',
    extract: '',
    failure: { status: 200, ending: 'stall' },
  },
  {
    title: 'Deleted page',
    keyword: '404',
    extract: '',
    failure: createJsonResponse({ title: 'Not found.' }, 404),
  },
];

function getPageKey({ title }: Page): string {
  return title.replaceAll(' ', '_');
}

function createSummaryResponse(page: Page): HostResponse {
  const { title, type = 'standard', extract, thumbnailUrl, failure } = page;
  const thumbnail = thumbnailUrl && { source: thumbnailUrl };
  return (
    failure ??
    createJsonResponse({
      type,
      title,
      titles: { normalized: title },
      extract,
      thumbnail,
    })
  );
}

const serveWikipedia: HostHandler = ({ url }) => {
  if (url.host !== 'en.wikipedia.org') {
    return undefined;
  }
  if (url.pathname === SEARCH_PATH) {
    const query = url.searchParams.get('q')?.toLowerCase() ?? '';
    const pages = PAGES.filter(page => query.includes(page.keyword));
    return createJsonResponse({
      pages: pages.map(page => ({ key: getPageKey(page), title: page.title })),
    });
  }
  const page = PAGES.find(
    candidate =>
      url.pathname === SUMMARY_PATH + encodeURIComponent(getPageKey(candidate)),
  );
  return page && createSummaryResponse(page);
};

const serveThumbnail: HostHandler = ({ url }) =>
  url.href === TOWER_THUMBNAIL_URL
    ? {
        status: 200,
        headers: { 'content-type': 'image/bmp' },
        body: createTowerPicture(),
      }
    : undefined;

/** Fixed records. A query with "timeout" never gets its summary, and one with "404" gets that status. */
export const WIKIPEDIA_HOSTS: HostHandler[] = [serveWikipedia, serveThumbnail];
