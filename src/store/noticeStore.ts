import { createStore, type StoreApi } from 'zustand/vanilla';
import { toAppError, type AppError } from '../utils/appError';

export type Notice =
  | { kind: 'success' | 'info'; text: string }
  | { kind: 'error'; error: AppError };

export interface NoticeState {
  /** The latest notice; the app shows a toast whenever it changes. */
  notice: Notice | null;
  showNotice(kind: 'success' | 'info', text: string): void;
  /** A cancellation is the user's own choice and shows nothing. */
  showError(error: unknown): void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>(set => ({
    notice: null,
    showNotice: (kind, text) => set({ notice: { kind, text } }),
    showError(cause) {
      const error = toAppError(cause);
      if (error.code !== 'cancelled') {
        set({ notice: { kind: 'error', error } });
      }
    },
  }));
}
