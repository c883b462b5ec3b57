import { createServer } from 'node:http';
import { connectToHost } from '../../scripts/evaluation/computerServices';
import { GARDEN_CASES } from '../../scripts/evaluation/gardenCases';
import {
  matchesExpectedActions,
  matchesExpectedMoves,
} from '../../scripts/evaluation/scoreCommands';
import { addCleanup } from './harness/testEngine';

test.each([
  [true, [{ kind: 'map', query: 'Coffee shops' }]],
  [false, [{ kind: 'map', query: 'Tea' }]],
  [false, []],
  [
    false,
    [
      { kind: 'map', query: 'Coffee' },
      { kind: 'flashlight', isOn: true },
    ],
  ],
])('a search for coffee scores %s for %j', (isCorrect, actions) => {
  expect(
    matchesExpectedActions(actions, [{ kind: 'map', query: /coffee/i }]),
  ).toBe(isCorrect);
});

test('watering the empty plots as well still counts as watering everything', () => {
  const [garden, , ...expectedMoves] = GARDEN_CASES.find(
    ([, command]) => command === 'Water everything',
  );

  expect(
    matchesExpectedMoves(
      garden,
      [{ kind: 'water', plotNumbers: [1, 2, 3, 4, 5, 6, 7, 8, 9] }],
      expectedMoves,
    ),
  ).toBe(true);
});

test('doing nothing is correct only for the garden cases that expect nothing', () => {
  const solvedCases = GARDEN_CASES.filter(([garden, , ...expectedMoves]) =>
    matchesExpectedMoves(garden, [], expectedMoves),
  );

  expect(
    solvedCases.map(([, , ...expectedMoves]) => expectedMoves.length),
  ).toEqual([0, 0, 0, 0, 0]);
});

test('the connection to a host leaves a redirect to the app', async () => {
  const server = createServer((_request, response) =>
    response.writeHead(307, { location: '/blob', connection: 'close' }).end(),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  addCleanup(() => server.close());
  const url = new URL(`http://127.0.0.1:${server.address().port}/`);

  const connection = await connectToHost(
    { url, method: 'GET', headers: {} },
    new AbortController().signal,
  );

  expect(connection).toMatchObject({
    status: 307,
    headers: { location: '/blob' },
  });
});
