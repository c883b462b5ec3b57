import type { Message } from '../../types/conversation';

export type ReplyOutcome =
  'stopped' | 'stoppedEarly' | 'truncated' | 'truncatedReasoning' | 'empty';

/** Why a finished reply is incomplete; null when it is complete or has an error of its own. */
export function getReplyOutcome({
  status,
  text,
  reasoning,
  isTruncated,
}: Message): ReplyOutcome | null {
  const isEmpty = text.trim() === '';
  if (status === 'stopped') {
    return isEmpty ? 'stoppedEarly' : 'stopped';
  }
  if (status !== 'done') {
    return null;
  }
  if (isTruncated) {
    return isEmpty && reasoning ? 'truncatedReasoning' : 'truncated';
  }
  return isEmpty ? 'empty' : null;
}
