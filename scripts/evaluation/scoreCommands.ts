import { isDeepStrictEqual } from 'node:util';
import type { AppRuntime } from '../../src/store/createAppStores';
import type { CommandLogState } from '../../src/store/commandLog';
import type { DeviceAction } from '../../src/types/deviceAction';
import type { GardenMove, GardenState } from '../../src/types/garden';
import { ACTION_CASES, COMMAND_TIME, type ExpectedAction } from './actionCases';
import { applyMoves, GARDEN_CASES } from './gardenCases';

export interface CaseResult {
  command: string;
  isCorrect: boolean;
  expectedCalls: unknown[];
  actualCalls: unknown[];
}

export function matchesExpectedActions(
  actions: DeviceAction[],
  expectedActions: ExpectedAction[],
): boolean {
  return (
    actions.length === expectedActions.length &&
    expectedActions.every((expectedAction, index) =>
      Object.entries(expectedAction).every(([field, expected]) => {
        const actual: unknown = Reflect.get(actions[index]!, field);
        return expected instanceof RegExp
          ? expected.test(String(actual))
          : actual === expected;
      }),
    )
  );
}

/** Compares effects, since "water everything" may or may not name the empty plots. */
export function matchesExpectedMoves(
  garden: GardenState,
  moves: GardenMove[],
  expectedMoves: GardenMove[],
): boolean {
  if (expectedMoves.length === 0) {
    return moves.length === 0;
  }
  const [actual, expected] = [moves, expectedMoves].map(list => {
    const { plots, harvestScore } = applyMoves(garden, list);
    return {
      harvestScore,
      plots: plots.map(({ plant, stage }) => ({ plant, stage })),
    };
  });
  return isDeepStrictEqual(actual, expected);
}

/** Empty for "no action". Anything else is a defect of the app or the engine, not a wrong answer, and throws. */
async function sendForResults<Result>(
  getState: () => CommandLogState<Result>,
  command: string,
): Promise<Result[]> {
  await getState().sendCommand(command);
  const { outcome } = getState().entries.at(-1)!;
  switch (outcome.status) {
    case 'understood':
      return outcome.results;
    case 'noAction':
      return [];
    case 'failed':
      throw outcome.error;
    default:
      throw new Error(
        `command=${JSON.stringify(command)} ended with status=${outcome.status}`,
      );
  }
}

/** No action is confirmed, so none runs. */
export async function scoreActions({
  stores,
  context,
}: AppRuntime): Promise<CaseResult[]> {
  const { clock } = context.services;
  const { getTime } = clock;
  const results: CaseResult[] = [];
  clock.getTime = () => COMMAND_TIME.getTime();
  try {
    for (const [command, ...expectedCalls] of ACTION_CASES) {
      const requestIds = await sendForResults(stores.actions.getState, command);
      const actualCalls = requestIds.map(
        id => stores.actions.getState().requestsById[id]!.action,
      );
      results.push({
        command,
        expectedCalls,
        actualCalls,
        isCorrect: matchesExpectedActions(actualCalls, expectedCalls),
      });
    }
  } finally {
    clock.getTime = getTime;
  }
  return results;
}

export async function scoreGarden({
  stores,
}: AppRuntime): Promise<CaseResult[]> {
  const results: CaseResult[] = [];
  for (const [garden, command, ...expectedCalls] of GARDEN_CASES) {
    stores.garden.setState({ garden });
    const actualCalls = (
      await sendForResults(stores.garden.getState, command)
    ).map(step => step.move);
    results.push({
      command,
      expectedCalls,
      actualCalls,
      isCorrect: matchesExpectedMoves(garden, actualCalls, expectedCalls),
    });
  }
  return results;
}
