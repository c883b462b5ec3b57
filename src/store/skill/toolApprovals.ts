import {
  isConfirmable,
  type ActionConfirmation,
} from '../../services/actions/actionConfirmation';
import type { ToolApproval } from '../../types/toolPayload';
import type { ToolCallContext } from '../../types/tools';
import { subscribeToAbort } from '../../utils/abort';
import { AppError } from '../../utils/appError';

export interface ApprovalState {
  /** The open question of each running tool call, by message id. */
  approvals: Record<string, ToolApproval>;
}

export interface ToolApprovals {
  /** Shows `approval` until the user has answered it. Rejects with `cancelled` when the call is stopped. */
  waitForAnswer<Approval extends ToolApproval>(
    approval: Approval,
    context: ToolCallContext,
  ): Promise<Approval>;
  /** No effect when the call has ended. */
  updateApproval(messageId: string, approval: ToolApproval): void;
}

/** An action that lacks a permission or a network stays open, so that the user can retry it. */
function isAnswered(approval: ToolApproval): boolean {
  return approval.kind === 'consent'
    ? approval.request.status !== 'waiting'
    : !isConfirmable(approval.request);
}

export function createToolApprovals(store: {
  getState(): ApprovalState & Pick<ActionConfirmation, 'waitForAction'>;
  setState(state: ApprovalState): void;
}): ToolApprovals {
  const resolvers = new Map<string, (approval: ToolApproval) => void>();

  function setApproval(messageId: string, approval: ToolApproval | null): void {
    const { [messageId]: previousApproval, ...otherApprovals } =
      store.getState().approvals;
    store.setState({
      approvals: approval
        ? { ...otherApprovals, [messageId]: approval }
        : otherApprovals,
    });
  }

  return {
    async waitForAnswer<Approval extends ToolApproval>(
      approval: Approval,
      { messageId, signal }: ToolCallContext,
    ) {
      let unsubscribe = (): void => {};
      const answer = await new Promise<ToolApproval | null>(resolve => {
        resolvers.set(messageId, resolve);
        setApproval(messageId, approval);
        // A confirmed action cannot be stopped, so its outcome still answers the call.
        unsubscribe = subscribeToAbort(
          signal,
          () =>
            void store
              .getState()
              .waitForAction(messageId)
              .then(() => resolve(null)),
        );
      });
      unsubscribe();
      resolvers.delete(messageId);
      setApproval(messageId, null);
      if (answer === null) {
        throw new AppError(
          'cancelled',
          'The call was stopped before the user answered',
        );
      }
      return answer as Approval;
    },
    updateApproval(messageId, approval) {
      const resolve = resolvers.get(messageId);
      if (resolve !== undefined) {
        setApproval(messageId, approval);
        if (isAnswered(approval)) {
          resolve(approval);
        }
      }
    },
  };
}
