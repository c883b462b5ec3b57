import {
  generateReply,
  type ReplySetup,
} from '../../services/conversations/generateReply';
import {
  assertMessageFits,
  isLongMessage,
  readContextTurns,
} from '../../services/conversations/replySetup';
import type { Conversation } from '../../types/conversation';
import type { LoadedModelSession } from '../../types/inference';
import type { Model } from '../../types/model';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/id';
import { truncateText } from '../../utils/text';
import { getTimestamp } from '../../utils/timestamp';
import { reportFailure } from '../reportFailure';
import { applyReplyEvent } from './applyReplyEvent';
import type { ConversationScope } from './conversationScope';
import type { ConversationState } from './conversationState';

const MAX_TITLE_LENGTH = 60;

type ReplyActions = Pick<
  ConversationState,
  'sendMessage' | 'stopReply' | 'regenerateReply' | 'editMessage'
>;

/** A user message to answer; it replaces the stored message `replacedMessageId` and all later ones. */
interface Submission {
  text: string;
  replacedMessageId?: string;
}

export function createReplyActions(scope: ConversationScope): ReplyActions {
  const { context, task, store, repository, drafts, activeReplies } = scope;
  const { clock } = context.services;
  const { showError } = context.notices.getState();
  let lengthCheck = new AbortController();

  function createConversation(text: string, model: Model): Conversation {
    const pendingImage = drafts.pendingImage.read();
    const createdAt = getTimestamp(clock);
    return {
      id: pendingImage?.conversationId ?? createId(clock.getTime()),
      task,
      modelId: model.id,
      modelName: model.name,
      title: truncateText(text.replace(/\s+/g, ' '), MAX_TITLE_LENGTH),
      createdAt,
      updatedAt: createdAt,
      imageUri: pendingImage?.imageUri,
      contextTokenCount: 0,
    };
  }

  /** Stores the user's message and makes its conversation the newest. */
  function saveQuestion(
    { text, replacedMessageId }: Submission,
    model: Model,
  ): Conversation {
    const state = store.getState();
    const previous = state.conversation ?? createConversation(text, model);
    const collection = repository.getMessages(previous.id);
    const storedIds = collection.getIds();
    const keptCount =
      replacedMessageId === undefined
        ? storedIds.length
        : storedIds.indexOf(replacedMessageId);
    const isCutValid =
      previous.modelId === model.id &&
      storedIds.indexOf(previous.firstContextMessageId ?? '') <= keptCount;
    const message = repository.createMessage(previous.id, {
      role: 'user',
      text,
      status: 'done',
      imageUri: keptCount === 0 ? previous.imageUri : undefined,
      ...(replacedMessageId !== undefined && { id: replacedMessageId }),
    });
    const conversation: Conversation = {
      ...previous,
      modelId: model.id,
      modelName: model.name,
      updatedAt: message.createdAt,
      firstContextMessageId: isCutValid
        ? previous.firstContextMessageId
        : undefined,
    };

    repository.conversations.save(conversation);
    repository.conversations.moveToEnd(conversation.id);
    collection.save(message);
    repository
      .removeMessagesAfter(conversation.id, message.id)
      .catch(showError);
    if (state.conversation === null) {
      drafts.pendingImage.remove();
    }
    const isDraftSent =
      replacedMessageId === undefined && state.draft.trim() === text;
    if (isDraftSent) {
      drafts.writeText(state.conversation?.id, '');
    }

    const replacedIndex = state.messages.findIndex(
      other => other.id === replacedMessageId,
    );
    store.setState({
      conversation,
      messages: [
        ...(replacedIndex < 0
          ? state.messages
          : state.messages.slice(0, replacedIndex)),
        message,
      ],
      history: [
        conversation,
        ...state.history.filter(entry => entry.id !== conversation.id),
      ],
      draft: isDraftSent ? '' : state.draft,
      isReplying: true,
    });
    return conversation;
  }

  async function runReply(
    conversation: Conversation,
    setup: ReplySetup,
  ): Promise<void> {
    const controller = new AbortController();
    activeReplies.set(conversation.id, controller);
    // A tool step holds no engine call, so the queue cannot stop it when the model changes.
    const unsubscribe = context.modelSession.subscribe(session => {
      if (
        session.status === 'idle' ||
        session.model.id !== conversation.modelId
      ) {
        controller.abort();
      }
    });
    try {
      await generateReply(
        {
          inference: context.inference,
          clock,
          createMessage: fields =>
            repository.createMessage(conversation.id, fields),
          emit(event) {
            // A full disk must not end a reply that the user can still read and copy.
            reportFailure(context.notices, () =>
              applyReplyEvent(scope, conversation.id, event),
            );
          },
        },
        {
          ...setup,
          conversationId: conversation.id,
          turns: readContextTurns(repository, conversation),
          signal: controller.signal,
        },
      );
    } finally {
      unsubscribe();
      activeReplies.delete(conversation.id);
      if (store.getState().conversation?.id === conversation.id) {
        store.setState({ isReplying: false });
      }
    }
  }

  /** Rejects with `cancelled` after a stop, and when another conversation opens. */
  async function checkLength(
    session: LoadedModelSession,
    setup: ReplySetup,
    text: string,
  ): Promise<void> {
    lengthCheck = new AbortController();
    store.setState({ isCheckingLength: true });
    const unsubscribe = store.subscribe((state, previous) => {
      if (
        state.conversation?.id !== previous.conversation?.id ||
        state.imageUri !== previous.imageUri
      ) {
        lengthCheck.abort();
      }
    });
    try {
      await assertMessageFits(
        context.inference,
        session,
        setup,
        text,
        lengthCheck.signal,
      );
    } finally {
      unsubscribe();
      store.setState({ isCheckingLength: false });
    }
  }

  /** Resolves with null when the submission is refused, and otherwise with the reply that it started. */
  async function submitQuestion(
    submission: Submission,
  ): Promise<{ reply: Promise<void> } | null> {
    const { isReplying, isCheckingLength } = store.getState();
    if (submission.text === '' || isReplying || isCheckingLength) {
      return null;
    }
    try {
      const prepared = scope.getReplySetup();
      if (prepared === null) {
        throw new AppError(
          'modelNotLoaded',
          `No loaded model is tagged for task=${task}`,
        );
      }
      const { session, setup } = prepared;
      if (isLongMessage(submission.text, setup)) {
        await checkLength(session, setup, submission.text);
      }
      return {
        reply: runReply(saveQuestion(submission, session.model), setup),
      };
    } catch (error) {
      showError(error);
      return null;
    }
  }

  return {
    async sendMessage(text) {
      const accepted = await submitQuestion({ text: text.trim() });
      await accepted?.reply;
    },

    stopReply() {
      lengthCheck.abort();
      activeReplies.get(store.getState().conversation?.id ?? '')?.abort();
    },

    async regenerateReply() {
      const question = store
        .getState()
        .messages.filter(message => message.role === 'user')
        .at(-1);
      if (question !== undefined) {
        const accepted = await submitQuestion({
          text: question.text,
          replacedMessageId: question.id,
        });
        await accepted?.reply;
      }
    },

    async editMessage(messageId, text) {
      const accepted = await submitQuestion({
        text: text.trim(),
        replacedMessageId: messageId,
      });
      return accepted !== null;
    },
  };
}
