import type { Prompt } from '../../src/types/engine';

const TURN_TOKENS = 4;
const MEDIA_TOKENS = { image: 256, audio: 750 };

/** A token is up to eight letters or digits, or one other character, with the white space before it. */
export function splitTokens(text: string): string[] {
  return text.match(/\s*(?:\w{1,8}|\S)|\s+/gu) ?? [];
}

export function countPromptTokens(prompt: Prompt): number {
  if (prompt.kind === 'text') {
    return splitTokens(prompt.text).length;
  }
  const toolTokenCount = (prompt.tools ?? []).flatMap(tool =>
    JSON.stringify(tool).match(/\w+/g),
  ).length;
  return prompt.messages.reduce((tokenCount, message) => {
    const mediaTokenCount =
      message.role === 'user' && message.media
        ? MEDIA_TOKENS[message.media.kind]
        : 0;
    return (
      tokenCount +
      TURN_TOKENS +
      mediaTokenCount +
      splitTokens(message.text).length
    );
  }, toolTokenCount);
}
