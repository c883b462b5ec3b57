import { createUnsentTurn, type Turn } from './buildPrompt';

/** Largest share of the context that is kept free for the reply. */
const MAX_RESERVED_FRACTION = 1 / 4;
/** Share of the context that the next message is expected to need at most. */
const NEXT_MESSAGE_FRACTION = 1 / 16;

export interface ContextLimits {
  contextLength: number;
  maxTokens: number;
}

/** The lowest index up to `maxIndex` for which `isAccepted` holds, given that it holds for all higher ones. */
async function findFirstAccepted(
  minIndex: number,
  maxIndex: number,
  isAccepted: (index: number) => Promise<boolean>,
): Promise<number> {
  if (minIndex >= maxIndex) {
    return maxIndex;
  }
  const middleIndex = Math.floor((minIndex + maxIndex) / 2);
  return (await isAccepted(middleIndex))
    ? findFirstAccepted(minIndex, middleIndex, isAccepted)
    : findFirstAccepted(middleIndex + 1, maxIndex, isAccepted);
}

/**
 * Returns the newest turns that fit the context; the last turn always stays.
 *
 * Dropping a turn invalidates the KV cache, so a full context loses half of its
 * history at once and the following turns reuse the cache. The cut depends on
 * the history alone unless the last turn is unusually long, which lets a
 * prefill predict it before the user has typed.
 */
export async function selectTurns(
  turns: Turn[],
  { contextLength, maxTokens }: ContextLimits,
  countTokens: (turns: Turn[]) => Promise<number>,
): Promise<Turn[]> {
  const lastIndex = turns.length - 1;
  if (lastIndex <= 0) {
    return turns;
  }
  const promptBudget =
    contextLength - Math.min(maxTokens, contextLength * MAX_RESERVED_FRACTION);
  const historyBudget = promptBudget - contextLength * NEXT_MESSAGE_FRACTION;
  const countHistoryFrom = (index: number): Promise<number> =>
    countTokens([...turns.slice(index, lastIndex), createUnsentTurn('')]);

  const tokenCount = await countTokens(turns);
  if (
    tokenCount <= historyBudget ||
    (tokenCount <= promptBudget && (await countHistoryFrom(0)) <= historyBudget)
  ) {
    return turns;
  }

  const fixedTokenCount = await countHistoryFrom(lastIndex);
  const targetTokenCount = (fixedTokenCount + historyBudget) / 2;
  let firstIndex = await findFirstAccepted(
    1,
    lastIndex,
    async index => (await countHistoryFrom(index)) <= targetTokenCount,
  );
  while (
    firstIndex < lastIndex &&
    (await countTokens(turns.slice(firstIndex))) > promptBudget
  ) {
    firstIndex += 1;
  }
  return turns.slice(firstIndex);
}
