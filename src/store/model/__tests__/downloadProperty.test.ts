import fc from 'fast-check';
import { parseRange } from '../../../../dev/hosts/serveFile';
import {
  getGeneratedModel,
  getModel,
  startDownload,
  waitForRetries,
} from '../../../../test/helpers/modelLibrary';
import {
  flushPromises,
  startRuntime,
} from '../../../../test/helpers/testRuntime';
import { createI18n } from '../../../i18n/createI18n';

const MODEL_ID = 'qwen-3.5-2b';
const { files } = getGeneratedModel(MODEL_ID);
const WRONG_RESPONSES = [
  { status: 200, body: '<html>Sign in</html>' },
  { status: 206, body: 'abcd', headers: { 'content-range': 'bytes 1-4/5' } },
  { status: 206, body: 'abcd' },
  { status: 403, body: 'Forbidden' },
  { status: 416 },
  { status: 503, body: 'Busy' },
];

const countArbitrary = fc.integer({ min: 1, max: 7 });
const eventArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('fault'),
    kind: fc.constantFrom('drop', 'stall', 'drop', 'stall', 'wrongChecksum'),
    offsetMB: fc.nat(1270),
    count: countArbitrary,
  }),
  fc.record({
    type: fc.constant('wrongResponse'),
    response: fc.constantFrom(...WRONG_RESPONSES),
    count: countArbitrary,
  }),
  fc.record({
    type: fc.constantFrom('restart', 'reconnect', 'pauseAndResume'),
  }),
);
const stepsArbitrary = fc.array(
  fc.record({ event: eventArbitrary, delayMs: fc.nat(8000) }),
  { minLength: 1, maxLength: 8, size: 'max' },
);

function limitBandwidth({ transport }) {
  transport.bytesPerSec = 50e6;
}

async function applyEvent(runtime, event) {
  const { transport, hosts, network } = runtime.services;
  switch (event.type) {
    case 'fault':
      transport.addFault(
        { kind: event.kind, offsetBytes: event.offsetMB * 1e6 },
        event.count,
      );
      return runtime;
    case 'wrongResponse': {
      let remainingCount = event.count;
      hosts.unshift(({ headers }) =>
        parseRange(headers.range) && remainingCount-- > 0
          ? event.response
          : undefined,
      );
      return runtime;
    }
    case 'reconnect':
      network.setStatus({ isOnline: false });
      await flushPromises();
      network.setStatus({ isOnline: true });
      return runtime;
    case 'pauseAndResume':
      runtime.stores.models.getState().pauseDownload(MODEL_ID);
      await startDownload(runtime, MODEL_ID);
      return runtime;
    default:
      return runtime.restart(limitBandwidth);
  }
}

async function expectVerifiedFiles(runtime) {
  const { files: storedFiles } = getModel(runtime, MODEL_ID);
  const digests = await Promise.all(
    storedFiles.map(file =>
      runtime.services.fileSystem.computeSha256(file.path),
    ),
  );
  expect(digests).toEqual(files.map(file => file.sha256));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('any sequence of faults ends with verified files or an explained failure', async () => {
  const translator = createI18n();
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      let runtime = startRuntime();
      limitBandwidth(runtime.services);
      await startDownload(runtime, MODEL_ID);
      for (const { event, delayMs } of steps) {
        runtime = await applyEvent(runtime, event);
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      await waitForRetries();

      const { state, error } = getModel(runtime, MODEL_ID);
      outcomes.add(state);
      if (state === 'ready') {
        await expectVerifiedFiles(runtime);
      } else {
        expect(
          translator.exists(`errors:${error.code}`) &&
            error.code !== 'unexpected',
        ).toBe(true);
      }
      // Only corrupt bytes inside a well-formed range may get as far as the checksum.
      if (!steps.some(({ event }) => event.kind === 'wrongChecksum')) {
        expect(error?.code).not.toBe('checksumMismatch');
      }
      expect(runtime.services.fileSystem.getPaths('temporary')).toEqual([]);
      await runtime.dispose();
    }),
    { seed: 20_260_111, numRuns: 100 },
  );

  expect([...outcomes].sort()).toEqual(['downloading', 'failed', 'ready']);
}, 120_000);
