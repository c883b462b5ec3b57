import { encodeUtf8, truncateText } from '../../utils/text';

/** Few tokens are longer than this, so a longer text need not be counted whole. */
const MAX_CHARACTERS_PER_TOKEN = 8;
const SHRINK_MARGIN = 0.9;

export interface ToolResultBudget {
  /** Cuts `text` to its share of the budget, and deducts what it uses. */
  fitText(text: string): Promise<string>;
}

/** The tool results of one reply share half of the context, and each takes at most half of what is left. */
export function createToolResultBudget(
  contextLength: number,
  countTokens: (text: string) => Promise<number>,
): ToolResultBudget {
  let remainingTokenCount = contextLength / 2;

  async function fitText(text: string): Promise<string> {
    const maxTokenCount = Math.floor(remainingTokenCount / 2);
    let fittedText = truncateText(
      text,
      maxTokenCount * MAX_CHARACTERS_PER_TOKEN,
    );
    // A token is at least one byte, so a short result needs no native call.
    const byteCount = encodeUtf8(fittedText).length;
    let tokenCount =
      byteCount <= maxTokenCount / 4
        ? byteCount
        : await countTokens(fittedText);
    while (tokenCount > maxTokenCount && fittedText.length > 1) {
      const length =
        (Array.from(fittedText).length * maxTokenCount * SHRINK_MARGIN) /
        tokenCount;
      fittedText = truncateText(fittedText, Math.max(1, Math.floor(length)));
      tokenCount = await countTokens(fittedText);
    }
    remainingTokenCount -= tokenCount;
    return fittedText;
  }

  return { fitText };
}
