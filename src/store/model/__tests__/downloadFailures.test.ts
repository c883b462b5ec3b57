import { parseRange } from '../../../../dev/hosts/serveFile';
import {
  getGeneratedModel,
  getModel,
  getRangeStarts,
  startDownload,
  waitForRetries,
} from '../../../../test/helpers/modelLibrary';
import {
  flushPromises,
  startRuntime,
} from '../../../../test/helpers/testRuntime';

const MODEL_ID = 'qwen-3-0.6b';
const SIZE_BYTES = getGeneratedModel(MODEL_ID).entry.sizeBytes;
const WEIGHTS_PATH = 'models/qwen-3-0.6b.weights.gguf';
const PARTIAL_PATH = `${WEIGHTS_PATH}.part`;
/** The sum of the first four ranges. */
const KEPT_BYTES = 15e6;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Answers every range from KEPT_BYTES on with `response`. */
async function downloadWithBrokenHost(response) {
  const runtime = startRuntime();
  runtime.services.hosts.unshift(({ headers }) =>
    parseRange(headers.range)?.start >= KEPT_BYTES ? response : undefined,
  );
  await startDownload(runtime, MODEL_ID);
  await waitForRetries();
  return runtime;
}

test.each([
  ['drop', 0.4],
  ['stall', 0.92],
])(
  'a %s at %d of the file is retried from the kept bytes',
  async (kind, fraction) => {
    const runtime = startRuntime();
    runtime.services.transport.addFault({
      kind,
      offsetBytes: Math.round(SIZE_BYTES * fraction),
    });
    await startDownload(runtime, MODEL_ID);
    const failedStart = getRangeStarts(runtime.services).at(-1);
    runtime.services.transport.requests.length = 0;

    await waitForRetries();

    expect(getRangeStarts(runtime.services)[0]).toBe(failedStart);
    expect(getModel(runtime, MODEL_ID).state).toBe('ready');
  },
);

test('the delay doubles with each failed retry', async () => {
  const runtime = startRuntime();
  const requestTimes = [];
  runtime.services.hosts.unshift(() => {
    requestTimes.push(Date.now());
    return { status: 503 };
  });

  await startDownload(runtime, MODEL_ID);
  await waitForRetries();

  expect(requestTimes.map(time => time - requestTimes[0])).toEqual([
    0, 1000, 3000, 7000, 15_000, 31_000,
  ]);
});

test.each([
  [
    '200 and HTML',
    'unexpectedRange',
    { status: 200, body: '<html>Sign in</html>' },
  ],
  [
    '200 and the whole file',
    'unexpectedRange',
    {
      status: 200,
      body: 'x',
      headers: { 'x-represented-length': String(SIZE_BYTES) },
    },
  ],
  ['403', 'httpError', { status: 403, body: 'Forbidden' }],
  [
    '206 with another start',
    'unexpectedRange',
    {
      status: 206,
      body: 'abcd',
      headers: { 'content-range': `bytes 0-3/${SIZE_BYTES}` },
    },
  ],
  [
    '206 with a short body',
    'unexpectedRange',
    {
      status: 206,
      body: 'ab',
      headers: {
        'content-range': `bytes ${KEPT_BYTES}-${KEPT_BYTES + 3}/${SIZE_BYTES}`,
      },
    },
  ],
  [
    '206 of a file with another size',
    'unexpectedRange',
    {
      status: 206,
      body: 'abcd',
      headers: {
        'content-range': `bytes ${KEPT_BYTES}-${KEPT_BYTES + 3}/999999999`,
      },
    },
  ],
])(
  'a resume answered with %s appends nothing and keeps the partial file',
  async (_, code, response) => {
    const runtime = await downloadWithBrokenHost(response);

    expect(getModel(runtime, MODEL_ID)).toMatchObject({
      state: 'failed',
      error: { code },
    });
    expect(await runtime.services.fileSystem.getSize(PARTIAL_PATH)).toBe(
      KEPT_BYTES,
    );
  },
);

test('trying a failed download again continues from the kept bytes', async () => {
  const runtime = await downloadWithBrokenHost({ status: 403 });
  runtime.services.hosts.shift();
  runtime.services.transport.requests.length = 0;

  await startDownload(runtime, MODEL_ID);

  expect(getRangeStarts(runtime.services)[0]).toBe(KEPT_BYTES);
  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
});

test.each([
  [
    'the app returns to the foreground',
    services => services.lifecycle.setForeground(true),
  ],
  [
    'the network changes',
    services => services.network.setStatus({ isOnline: true }),
  ],
])('an interrupted download resumes when %s', async (_, emitEvent) => {
  const runtime = await downloadWithBrokenHost({ status: 206, ending: 'drop' });
  runtime.services.hosts.shift();

  emitEvent(runtime.services);
  await flushPromises();

  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
});

test('a checksum mismatch fails the model and deletes the file', async () => {
  const runtime = startRuntime();
  runtime.services.transport.addFault({
    kind: 'wrongChecksum',
    offsetBytes: 200e6,
  });

  await startDownload(runtime, MODEL_ID);

  expect(getModel(runtime, MODEL_ID)).toMatchObject({
    state: 'failed',
    error: { code: 'checksumMismatch' },
  });
  expect(runtime.services.fileSystem.getPaths()).toEqual([]);
});

test('an append that silently writes nothing is repeated', async () => {
  const runtime = startRuntime();
  jest.spyOn(runtime.services.fileSystem, 'appendFile').mockResolvedValueOnce();

  await startDownload(runtime, MODEL_ID);
  await waitForRetries();

  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
});

test('a download resumes at launch after the app was killed', async () => {
  const runtime = startRuntime();
  runtime.services.transport.addFault({
    kind: 'stall',
    offsetBytes: KEPT_BYTES + 1,
  });
  await startDownload(runtime, MODEL_ID);

  const relaunched = runtime.restart();
  await flushPromises();

  expect(getRangeStarts(relaunched.services)[0]).toBe(KEPT_BYTES);
  expect(getModel(relaunched, MODEL_ID).state).toBe('ready');
  expect(relaunched.services.fileSystem.getPaths()).toEqual([WEIGHTS_PATH]);
});

test('a file whose verification was killed is verified at launch', async () => {
  const runtime = startRuntime();
  jest
    .spyOn(runtime.services.fileSystem, 'computeSha256')
    .mockReturnValue(new Promise(() => {}));
  await startDownload(runtime, MODEL_ID);

  const relaunched = runtime.restart(({ fileSystem }) =>
    fileSystem.putFile(PARTIAL_PATH, 'corrupt', SIZE_BYTES),
  );
  await flushPromises();

  expect(getModel(relaunched, MODEL_ID).error.code).toBe('checksumMismatch');
});
