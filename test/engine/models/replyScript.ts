/** What a scripted model generates, whatever the prompt says. */
export interface ReplyScript {
  /** Raw output, markers included. `<0xF0>` is one byte. */
  reply: string;
  /** Raw output when the prompt ends with a tool result. */
  replyAfterTool?: string;
}

const END_TOKEN = '<eos>';
/** The last tokens of a prompt: the model's turn header ends with a line feed. */
const START_TOKENS = { reply: '\n', replyAfterTool: '<tool_response|>' };
/** A marker, a word with the whitespace before it, or one other character. */
const PIECE_PATTERN = /<[^<>\s]+>|\s*\w+|[^]/gu;

/** A token has one successor, so a repeated piece is joined with its neighbours until it is unique. */
function splitIntoUniqueTokens(
  text: string,
  usedTokens: Set<string>,
): string[] {
  const tokens: string[] = [];
  let pendingText = '';
  for (const piece of text.match(PIECE_PATTERN) ?? []) {
    pendingText += piece.replaceAll(' ', '▁');
    if (!usedTokens.has(pendingText)) {
      usedTokens.add(pendingText);
      tokens.push(pendingText);
      pendingText = '';
    }
  }
  if (pendingText) {
    const lastToken = (tokens.pop() ?? '') + pendingText;
    if (usedTokens.has(lastToken)) {
      throw new Error(`Cannot script a repeated reply: text=${text}`);
    }
    usedTokens.add(lastToken);
    tokens.push(lastToken);
  }
  return tokens;
}

/** Maps the text of each token to the text of the token that follows it. */
export function createSuccessorMap(script: ReplyScript): Map<string, string> {
  const usedTokens = new Set(Object.values(START_TOKENS));
  const successors = new Map<string, string>();
  for (const key of ['reply', 'replyAfterTool'] as const) {
    let previousToken = START_TOKENS[key];
    for (const token of splitIntoUniqueTokens(script[key] ?? '', usedTokens)) {
      successors.set(previousToken, token);
      previousToken = token;
    }
    successors.set(previousToken, END_TOKEN);
  }
  return successors;
}
