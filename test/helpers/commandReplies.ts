/** The output of a model with a chat template, for calls given as `[name, arguments]`. */
export function renderCalls(
  ...calls: [name: string, callArguments?: object][]
): string {
  return JSON.stringify(
    calls.map(([name, callArguments = {}]) => ({
      name,
      arguments: callArguments,
    })),
  );
}

/** The output of FunctionGemma for one call, given as `name{arguments}`. */
export function renderFunctionGemmaCall(call: string): string {
  return `<start_function_call>call:${call}<end_function_call>`;
}
