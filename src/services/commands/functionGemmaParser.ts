import type { RawCall } from '../../types/commands';

/** Groups: tool name, argument list. */
const CALL_PATTERN =
  /<start_function_call>call:(\w+)\{(.*?)\}<end_function_call>/gs;
/** Groups: key, string value, integer list. */
const ARGUMENT_PATTERN = /(\w+):(?:<escape>(.*?)<escape>|\[([\d,]*)\]),?/gs;
/** The first word of a refusal in prose, which is how FunctionGemma declines. */
const NO_ACTION_PATTERN = /^[A-Z][a-z]*$/;

/** Null unless the matches of `pattern` cover all of `text`. */
function matchWholeText(
  text: string,
  pattern: RegExp,
): RegExpMatchArray[] | null {
  return text.replace(pattern, '') === ''
    ? Array.from(text.matchAll(pattern))
    : null;
}

function parseArguments(argumentList: string): Record<string, unknown> | null {
  const pairs = matchWholeText(argumentList, ARGUMENT_PATTERN);
  return (
    pairs &&
    Object.fromEntries(
      pairs.map(([, key, text, integers = '']) => [
        key,
        text ?? integers.split(',').map(Number),
      ]),
    )
  );
}

/** llama.rn's own parser rejects the model's `<escape>` syntax. */
export function parseFunctionGemmaOutput(output: string): RawCall[] | null {
  const text = output.replace(/<start_function_response>$/, '').trim();
  if (NO_ACTION_PATTERN.test(text)) {
    return [];
  }
  const calls = matchWholeText(text, CALL_PATTERN)?.map(
    ([, name = '', argumentList = '']) => ({
      name,
      arguments: parseArguments(argumentList),
    }),
  );
  return calls?.length && calls.every(call => call.arguments !== null)
    ? calls
    : null;
}
