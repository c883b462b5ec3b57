import { createTransferReporter } from '../transferReporter';

function reportEvents(events) {
  let timeMs = 0;
  const transfers = [];
  const report = createTransferReporter(
    'model',
    { getUptimeMs: () => timeMs },
    transfer => transfers.push(transfer),
  );
  for (const [eventTimeMs, phase, receivedBytes] of events) {
    timeMs = eventTimeMs;
    report(phase, receivedBytes);
  }
  return transfers;
}

test('reports at most four times a second', () => {
  const events = Array.from({ length: 1000 }, (_, index) => [
    index,
    'receiving',
    index,
  ]);

  expect(reportEvents(events)).toHaveLength(4);
});

test('reports a new phase at once', () => {
  expect(
    reportEvents([
      [0, 'receiving', 0],
      [1, 'verifying', 10],
    ]).at(-1).phase,
  ).toBe('verifying');
});

test('leaves resumed bytes out of the rate', () => {
  expect(
    reportEvents([
      [0, 'receiving', 9_000_000],
      [2000, 'receiving', 9_004_000],
    ]).at(-1).bytesPerSec,
  ).toBe(2000);
});

test('measures the rate over the last ten seconds', () => {
  const events = [
    [0, 'receiving', 0],
    [1000, 'receiving', 1_000_000],
    [11_000, 'receiving', 1_010_000],
  ];

  expect(reportEvents(events).at(-1).bytesPerSec).toBe(1000);
});
