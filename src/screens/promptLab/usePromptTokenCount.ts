import { useEffect, useState } from 'react';
import { useAppStore } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';

const COUNT_DELAY_MS = 300;

/** The length of `prompt` for the loaded model, updated after a pause in typing. Null while it is unknown. */
export function usePromptTokenCount(prompt: string | null): number | null {
  const model = useLoadedModel('promptLab');
  const countPromptTokens = useAppStore(
    'promptLab',
    state => state.countPromptTokens,
  );
  const [tokenCount, setTokenCount] = useState<number | null>(null);

  useEffect(() => {
    if (prompt === null || model === null) {
      return;
    }
    const controller = new AbortController();
    const updateCount = (count: number | null): void => {
      if (!controller.signal.aborted) {
        setTokenCount(count);
      }
    };
    // The count is only a hint; a run reports the same failure.
    const timer = setTimeout(
      () =>
        countPromptTokens(prompt, controller.signal).then(updateCount, () =>
          updateCount(null),
        ),
      COUNT_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [countPromptTokens, model, prompt]);

  return prompt === null || model === null ? null : tokenCount;
}
