import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from './useAppContext';
import { useLoadedModel } from './useLoadedModel';

/** Keeps the task's prompt in the KV cache while its screen has the focus. */
export function useCommandPrefill(task: 'actions' | 'garden'): void {
  const model = useLoadedModel(task);
  const prefillPrompt = useAppStore(task, state => state.prefillPrompt);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      if (model !== null) {
        void prefillPrompt(controller.signal);
      }
      return () => controller.abort();
    }, [model, prefillPrompt]),
  );
}
