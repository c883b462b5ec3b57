import type { StoreApi } from 'zustand/vanilla';
import type { NoticeState } from './noticeStore';

/** Runs a synchronous action, such as a write to storage, and shows its failure in place of throwing it. */
export function reportFailure(
  notices: StoreApi<NoticeState>,
  action: () => void,
): void {
  try {
    action();
  } catch (error) {
    notices.getState().showError(error);
  }
}
