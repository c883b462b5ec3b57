import type { Message } from '../../types/conversation';

export interface MessageRowData {
  message: Message;
  /** No assistant or tool message of the same turn follows. */
  isTurnEnd: boolean;
  /** Tool calls of the turn up to this message. */
  toolCallCount: number;
}

export function createMessageRows(messages: Message[]): MessageRowData[] {
  let toolCallCount = 0;
  return messages.map((message, index) => {
    toolCallCount =
      message.role === 'user'
        ? 0
        : toolCallCount + Number(message.role === 'tool');
    const nextMessage = messages[index + 1];
    return {
      message,
      toolCallCount,
      isTurnEnd: nextMessage === undefined || nextMessage.role === 'user',
    };
  });
}
