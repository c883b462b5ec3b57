import {
  buildPrompt,
  createUnsentTurn,
} from '../../services/conversations/buildPrompt';
import { selectPromptTurns } from '../../services/conversations/generateReply';
import { readContextTurns } from '../../services/conversations/replySetup';
import { subscribeToAbort } from '../../utils/abort';
import type { ConversationScope } from './conversationScope';

/** A shorter draft is evaluated within one batch after the send. */
const MIN_PREFILLED_DRAFT_LENGTH = 160;
export const DRAFT_PAUSE_MS = 600;

/** The draft's finished words; the last one may still change its tokens. */
function getStableDraft(draft: string): string {
  return draft.length < MIN_PREFILLED_DRAFT_LENGTH
    ? ''
    : draft.slice(0, draft.lastIndexOf(' ') + 1).trim();
}

async function prefillNextTurn(
  scope: ConversationScope,
  signal: AbortSignal,
): Promise<void> {
  const { inference, services } = scope.context;
  const { conversation, draft, isReplying } = scope.store.getState();
  if (
    isReplying ||
    !services.lifecycle.isForeground() ||
    (await services.device.isLowPowerMode())
  ) {
    return;
  }
  const setup = scope.getReplySetup()?.setup;
  if (setup === undefined || signal.aborted) {
    return;
  }
  const history =
    conversation === null
      ? []
      : readContextTurns(scope.repository, conversation);
  const nextTurn = createUnsentTurn(getStableDraft(draft));
  const { instructions, tools, imagePath } = setup.frame;
  if (
    history.length === 0 &&
    !nextTurn.question.text &&
    !instructions &&
    !tools &&
    !imagePath
  ) {
    return;
  }
  const turns = await selectPromptTurns(
    inference,
    setup,
    [...history, nextTurn],
    signal,
  );
  await inference.prefill(buildPrompt(setup.frame, turns), {
    signal,
    cacheId: conversation?.id,
  });
}

/** Keeps the KV cache one step ahead: it prefills again whenever the start of the next prompt changes. */
export function prefillWhileVisible(
  scope: ConversationScope,
  visibleSignal: AbortSignal,
): void {
  const { modelSession, settings, services } = scope.context;
  let prefill = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelPrefill(): void {
    clearTimeout(timer);
    prefill.abort();
  }

  function restartPrefill(): void {
    cancelPrefill();
    prefill = new AbortController();
    // Whatever fails here fails again at the send, which reports it.
    prefillNextTurn(scope, prefill.signal).catch(() => undefined);
  }

  function restartAfterPause(): void {
    clearTimeout(timer);
    timer = setTimeout(restartPrefill, DRAFT_PAUSE_MS);
  }

  const subscriptions = [
    cancelPrefill,
    scope.store.subscribe((state, previous) => {
      if (
        state.conversation?.id !== previous.conversation?.id ||
        state.imageUri !== previous.imageUri ||
        state.isReplying !== previous.isReplying
      ) {
        restartPrefill();
      } else if (
        state.draft !== previous.draft &&
        getStableDraft(state.draft) !== ''
      ) {
        restartAfterPause();
      }
    }),
    settings.subscribe((state, previous) => {
      if (state.isThinkingEnabled !== previous.isThinkingEnabled) {
        restartPrefill();
      } else {
        restartAfterPause();
      }
    }),
    modelSession.subscribe(restartPrefill),
    services.lifecycle.subscribeToForeground(restartPrefill),
  ];
  restartPrefill();
  subscribeToAbort(visibleSignal, () =>
    subscriptions.forEach(unsubscribe => unsubscribe()),
  );
}
