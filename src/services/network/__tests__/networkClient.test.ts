import { createRedirect } from '../../../../dev/hosts/hostHandler';
import {
  flushPromises,
  startRuntime,
} from '../../../../test/helpers/testRuntime';

/** `responses` maps a URL to what the in-process host answers. */
function startClient(responses, policy = {}) {
  const runtime = startRuntime();
  runtime.services.hosts.unshift(request => responses[request.url.href]);
  runtime.stores.networkLog.getState().watchEntries();
  return {
    ...runtime,
    client: runtime.context.networkClient.createApiClient({
      purpose: 'skillTool',
      ...policy,
    }),
    requests: runtime.services.transport.requests,
    getLogEntries: () => runtime.stores.networkLog.getState().entries,
  };
}

const REDIRECT_TO_OTHER_HOST = {
  'https://a.example/': createRedirect('https://b.example/'),
  'https://b.example/': { status: 200, body: 'ok' },
};

afterEach(() => jest.useRealTimers());

test('returns the body as text without its byte order mark', async () => {
  const { client } = startClient({
    'https://a.example/': { status: 200, body: '\uFEFF{"café":1}' },
  });

  expect((await client.get('https://a.example/')).data).toBe('{"café":1}');
});

test('leaves no temporary file', async () => {
  const { client, services } = startClient(REDIRECT_TO_OTHER_HOST);

  await client.get('https://a.example/');

  expect(services.fileSystem.getPaths()).toEqual([]);
});

test.each([
  ['http://a.example/', 'insecureUrl'],
  ['https://good.example@evil.example/', 'urlWithCredentials'],
  ['not a url', 'invalidUrl'],
])('refuses %s without a request', async (url, code) => {
  const { client, requests } = startClient({});

  await expect(client.get(url)).rejects.toMatchObject({ code });
  expect(requests).toEqual([]);
});

test('does not follow a redirect to http', async () => {
  const { client, requests } = startClient({
    'https://a.example/': createRedirect('http://a.example/'),
  });

  await expect(client.get('https://a.example/')).rejects.toMatchObject({
    code: 'insecureUrl',
  });
  expect(requests).toHaveLength(1);
});

test('asks for each host of a redirect chain before it is contacted', async () => {
  const events = [];
  const { client, requests } = startClient(REDIRECT_TO_OTHER_HOST, {
    authorizeHost: async host => events.push([host, requests.length]),
  });

  await client.get('https://a.example/');

  expect(events).toEqual([
    ['a.example', 0],
    ['b.example', 1],
  ]);
});

test('does not pass a credential header to another host', async () => {
  const { client, requests } = startClient(REDIRECT_TO_OTHER_HOST);

  await client.get('https://a.example/', {
    headers: { 'X-Api-Key': 'secret' },
  });

  expect(requests.map(request => request.headers['X-Api-Key'])).toEqual([
    'secret',
    undefined,
  ]);
});

test('ends a redirect loop', async () => {
  const { client } = startClient({ 'https://a.example/': createRedirect('/') });

  await expect(client.get('https://a.example/')).rejects.toMatchObject({
    code: 'tooManyRedirects',
  });
});

test('counts the size limit in bytes', async () => {
  const { client } = startClient({
    'https://a.example/': { status: 200, body: 'é'.repeat(6) },
  });

  await expect(
    client.get('https://a.example/', { maxContentLength: 10 }),
  ).rejects.toMatchObject({ code: 'responseTooLarge' });
});

test('reports the status of an error page that exceeds the size limit', async () => {
  const { client } = startClient({
    'https://a.example/': { status: 404, body: 'x'.repeat(100) },
  });

  expect(
    (await client.get('https://a.example/', { maxContentLength: 10 })).status,
  ).toBe(404);
});

test('times out when the host stalls', async () => {
  jest.useFakeTimers();
  const { client } = startClient({
    'https://a.example/': { status: 200, ending: 'stall' },
  });

  const failure = client
    .get('https://a.example/', { timeout: 1000 })
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await failure).toMatchObject({ code: 'requestTimeout' });
});

test('ends a request when the connection is lost', async () => {
  const { client, services } = startClient({
    'https://a.example/': { status: 200, ending: 'stall' },
  });
  const failure = client.get('https://a.example/').catch(error => error);
  await flushPromises();

  services.network.setStatus({ isOnline: false });

  expect(await failure).toMatchObject({ code: 'offline' });
});

test('logs every request of a redirect chain', async () => {
  const { client, getLogEntries } = startClient(REDIRECT_TO_OTHER_HOST);

  await client.get('https://a.example/');

  expect(getLogEntries()).toMatchObject([
    { host: 'b.example', purpose: 'skillTool', receivedBytes: 2 },
    { host: 'a.example', purpose: 'skillTool', receivedBytes: 0 },
  ]);
});

test('logs neither the path nor the query', async () => {
  const { client, getLogEntries } = startClient({});

  await client.get('https://a.example/secret?q=secret');

  expect(JSON.stringify(getLogEntries())).not.toContain('secret');
});

test('sums the requests of a model download in one entry per host', async () => {
  const { client, getLogEntries } = startClient(REDIRECT_TO_OTHER_HOST, {
    purpose: 'modelDownload',
  });

  await client.get('https://a.example/');
  await client.get('https://a.example/');

  expect(getLogEntries()).toMatchObject([
    { requestCount: 2, receivedBytes: 4 },
    { requestCount: 2 },
  ]);
});
