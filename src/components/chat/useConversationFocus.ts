import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useConversationStore } from '../../hooks/useConversation';
import { useErrorText } from '../../hooks/useErrorText';
import type { ConversationTask, Message } from '../../types/conversation';
import { truncateText } from '../../utils/text';
import { getReplyOutcome } from './getReplyOutcome';

const MAX_ANNOUNCEMENT_LENGTH = 400;

/** Evaluates the next prompt ahead of time while the screen is focused. */
export function useFocusedPrefill(task: ConversationTask): void {
  const store = useConversationStore(task);
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      store.getState().prefillWhileVisible(controller.signal);
      return () => controller.abort();
    }, [store]),
  );
}

/** Announces each reply to a screen reader once, when it ends on the focused screen. */
export function useReplyAnnouncement(task: ConversationTask): void {
  const { t } = useTranslation('chat');
  const getErrorText = useErrorText();
  const store = useConversationStore(task);
  useFocusEffect(
    useCallback(() => {
      function describeReply(message: Message): string {
        if (message.error) {
          return getErrorText(message.error);
        }
        const outcome = getReplyOutcome(message);
        return outcome === null
          ? t('reply.announcement', {
              text: truncateText(message.text, MAX_ANNOUNCEMENT_LENGTH),
            })
          : t(`reply.outcomes.${outcome}`);
      }
      return store.subscribe((state, previous) => {
        const reply = state.messages.at(-1);
        const hasReplyEnded =
          previous.isReplying &&
          !state.isReplying &&
          state.conversation?.id === previous.conversation?.id;
        if (hasReplyEnded && reply?.role === 'assistant') {
          AccessibilityInfo.announceForAccessibility(describeReply(reply));
        }
      });
    }, [store, t, getErrorText]),
  );
}
