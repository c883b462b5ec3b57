import { createJsonResponse } from '../../../../dev/hosts/hostHandler';
import {
  listRequestedHosts,
  serveUrl,
  startSkillRuntime,
} from '../../../../test/helpers/skillRuntime';
import { getThumbnailPath } from '../../../services/skills/thumbnails';

const SUMMARY_URL =
  'https://en.wikipedia.org/api/rest_v1/page/summary/Eiffel_Tower';

afterEach(() => jest.useRealTimers());

async function searchWikipedia(query, prepare = () => {}) {
  const runtime = await startSkillRuntime();
  prepare(runtime.services);
  await runtime.callTool('search_wikipedia', { query });
  return runtime;
}

test('gives the model the extract of the first search result', async () => {
  const { engine } = await searchWikipedia('eiffel');

  expect(engine.requests[1].prompt.messages.at(-1)).toMatchObject({
    role: 'tool',
    text: expect.stringContaining('Maurice Koechlin'),
  });
});

test('encodes a title that contains a slash', async () => {
  const { getToolMessage } = await searchWikipedia('AC/DC');

  expect(getToolMessage().toolPayload).toMatchObject({
    title: 'AC/DC',
    url: 'https://en.wikipedia.org/wiki/AC%2FDC',
  });
});

test('skips a disambiguation page', async () => {
  expect(
    (await searchWikipedia('Mercury')).getToolMessage().toolPayload.title,
  ).toBe('Mercury (planet)');
});

test('treats a search without results as no error', async () => {
  expect((await searchWikipedia('Xyzzy')).getToolMessage()).toMatchObject({
    status: 'done',
    toolPayload: { kind: 'noArticle' },
  });
});

test('answers without the article after a timeout', async () => {
  jest.useFakeTimers();
  const { getToolMessage, getConversation } = await searchWikipedia('timeout');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getToolMessage().toolPayload).toMatchObject({
    error: { code: 'offline' },
    cause: { code: 'requestTimeout' },
  });
  expect(getConversation().messages.at(-1).text).toBe('Answer');
});

test("reports a network's sign-in page as an unreadable answer", async () => {
  const { getToolMessage } = await searchWikipedia('eiffel', services =>
    serveUrl(services, SUMMARY_URL, { status: 200, body: '<html>' }),
  );

  expect(getToolMessage().toolPayload.cause.code).toBe(
    'wikipediaResponseInvalid',
  );
});

test('retries once after a short Retry-After', async () => {
  jest.useFakeTimers();
  const { services, getToolMessage } = await searchWikipedia(
    'eiffel',
    services =>
      serveUrl(services, SUMMARY_URL, {
        status: 429,
        headers: { 'retry-after': '2' },
      }),
  );
  services.hosts.shift();

  await jest.advanceTimersByTimeAsync(1999);
  expect(getToolMessage().status).toBe('streaming');
  await jest.advanceTimersByTimeAsync(1);

  expect(getToolMessage().toolPayload.title).toBe('Eiffel Tower');
});

test('sends nothing before a long Retry-After has passed', async () => {
  const { services, callTool } = await searchWikipedia('eiffel', services =>
    serveUrl(services, SUMMARY_URL, {
      status: 429,
      headers: { 'retry-after': '60' },
    }),
  );

  await callTool('search_wikipedia', { query: 'Mercury' });

  expect(services.transport.requests).toHaveLength(2);
});

describe('thumbnail', () => {
  function serveThumbnail(services, url, response) {
    serveUrl(
      services,
      SUMMARY_URL,
      createJsonResponse({ extract: 'A tower.', thumbnail: { source: url } }),
    );
    serveUrl(services, url, response);
  }

  test('is stored under the id of its message', async () => {
    const { services, getToolMessage } = await searchWikipedia('eiffel');

    expect(
      await services.fileSystem.getSize(getThumbnailPath(getToolMessage().id)),
    ).toBeGreaterThan(0);
  });

  test('is deleted with its conversation', async () => {
    const { services, getConversation } = await searchWikipedia('eiffel');

    await getConversation().deleteConversation(
      getConversation().conversation.id,
    );

    expect(await services.fileSystem.listFiles('thumbnails')).toEqual([]);
  });

  test('is not stored when its conversation is deleted during the download', async () => {
    jest.useFakeTimers();
    const { services, getConversation } = await searchWikipedia(
      'eiffel',
      ({ transport }) => (transport.bytesPerSec = 100_000),
    );
    await jest.advanceTimersByTimeAsync(100);
    expect(listRequestedHosts(services)).toContain('upload.wikimedia.org');

    await getConversation().deleteConversation(
      getConversation().conversation.id,
    );
    await jest.advanceTimersByTimeAsync(5000);

    expect(await services.fileSystem.listFiles('thumbnails')).toEqual([]);
  });

  test('does not delay the answer', async () => {
    jest.useFakeTimers();

    const { getConversation } = await searchWikipedia('eiffel', services =>
      serveThumbnail(services, 'https://upload.wikimedia.org/a.jpg', {
        status: 200,
        ending: 'stall',
      }),
    );

    expect(getConversation().messages.at(-1)).toMatchObject({
      text: 'Answer',
      status: 'done',
    });
  });

  test('is not stored when the host answers with an error page', async () => {
    const { services } = await searchWikipedia('eiffel', services =>
      serveThumbnail(services, 'https://upload.wikimedia.org/a.jpg', {
        status: 404,
        body: 'Gone',
      }),
    );

    expect(await services.fileSystem.listFiles('thumbnails')).toEqual([]);
  });

  test('is never requested outside Wikimedia', async () => {
    const { services } = await searchWikipedia('eiffel', services =>
      serveThumbnail(services, 'https://tracker.example/a.jpg', {
        status: 200,
      }),
    );

    expect(listRequestedHosts(services)).not.toContain('tracker.example');
  });
});
