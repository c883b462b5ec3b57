import { LlamaContext } from 'llama.rn';

/** Stops the next native completion `delayMs` after it has started; at once for 0. */
export function stopNextCompletion(delayMs: number, stop: () => void): void {
  const { completion } = LlamaContext.prototype;
  LlamaContext.prototype.completion = function (params, onToken) {
    LlamaContext.prototype.completion = completion;
    const result = completion.call(this, params, onToken);
    if (delayMs === 0) {
      stop();
      return result;
    }
    const timer = setTimeout(stop, delayMs);
    return result.finally(() => clearTimeout(timer));
  };
}
