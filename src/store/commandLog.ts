import { createCommandInterpreter } from '../services/commands/commandInterpreter';
import { getLoadedSession } from '../services/inference/loadedSession';
import type { CommandVocabulary } from '../types/commands';
import { subscribeToAbort, waitForTimeout } from '../utils/abort';
import { AppError, toAppError } from '../utils/appError';
import { createId } from '../utils/id';
import type { StoreContext } from './storeContext';

export const MAX_COMMAND_LENGTH = 600;
const MAX_ENTRY_COUNT = 40;

export type CommandOutcome<Result> =
  | { status: 'working' | 'noAction' | 'invalidOutput' | 'stopped' }
  | { status: 'failed'; error: AppError }
  | { status: 'understood'; results: Result[]; durationMs: number };

export interface CommandEntry<Result> {
  id: string;
  command: string;
  outcome: CommandOutcome<Result>;
}

export interface CommandLogState<Result> {
  /** The latest commands since launch, oldest first. */
  entries: CommandEntry<Result>[];
  isWorking: boolean;
  /** The text in the field. Sending it empties the field; sending a suggestion does not. */
  draft: string;
  setDraft(draft: string): void;
  /** Resolves when the entry has its outcome. No effect for blank text or while a command is working. */
  sendCommand(text: string): Promise<void>;
  stopCommand(): void;
  clearEntries(): void;
  /** Evaluates the prompt up to the user's words: now, and whenever it changes until `signal` aborts. */
  prefillPrompt(signal?: AbortSignal): Promise<void>;
}

interface CommandTask<Call, Result> {
  vocabulary: CommandVocabulary<Call>;
  describeState(): string;
  /** For a state that changes by itself: the time until `describeState` returns other text. */
  getStateLifetimeMs?(): number;
  applyCalls(calls: Call[]): Result[];
}

interface CommandLogAccess<Result> {
  getState(): CommandLogState<Result>;
  setState(changes: Partial<CommandLogState<Result>>): void;
}

/** The part of the state that Mobile Actions and Tiny Garden share. */
export function createCommandLog<Call, Result>(
  { inference, modelSession, services, notices, disposeSignal }: StoreContext,
  { getState, setState }: CommandLogAccess<Result>,
  task: CommandTask<Call, Result>,
): CommandLogState<Result> {
  const { clock } = services;
  const interpreter = createCommandInterpreter(inference, task.vocabulary);
  let commandController: AbortController | undefined;
  let prefillSignal: AbortSignal | undefined;
  subscribeToAbort(disposeSignal, () => commandController?.abort());

  async function prefillCurrentState(signal?: AbortSignal): Promise<void> {
    const session = modelSession.getState();
    if (
      session.status === 'ready' &&
      !getState().isWorking &&
      !signal?.aborted
    ) {
      await interpreter.prefillPrompt(
        session.model,
        task.describeState(),
        signal,
      );
    }
  }

  async function prefillOnExpiry(signal: AbortSignal): Promise<void> {
    while (
      task.getStateLifetimeMs &&
      !signal.aborted &&
      !disposeSignal.aborted
    ) {
      await waitForTimeout(task.getStateLifetimeMs(), signal);
      await prefillCurrentState(signal);
    }
  }

  async function runCommand(
    command: string,
    signal: AbortSignal,
  ): Promise<CommandOutcome<Result>> {
    const { model } = getLoadedSession(modelSession);
    const startMs = clock.getUptimeMs();
    const interpretation = await interpreter.interpretCommand(
      model,
      { stateText: task.describeState(), command },
      signal,
    );
    return interpretation.status === 'understood'
      ? {
          status: 'understood',
          results: task.applyCalls(interpretation.calls),
          durationMs: clock.getUptimeMs() - startMs,
        }
      : interpretation;
  }

  return {
    entries: [],
    isWorking: false,
    draft: '',
    setDraft: draft => setState({ draft }),
    prefillPrompt(signal) {
      prefillSignal = signal;
      if (signal !== undefined) {
        void prefillOnExpiry(signal);
      }
      return prefillCurrentState(signal);
    },
    async sendCommand(text) {
      const command = text.trim();
      if (command === '' || getState().isWorking) {
        return;
      }
      if (command.length > MAX_COMMAND_LENGTH) {
        const message = `command.length=${command.length} exceeds limit=${MAX_COMMAND_LENGTH}`;
        notices.getState().showError(
          new AppError('commandTooLong', message, {
            limit: MAX_COMMAND_LENGTH,
          }),
        );
        return;
      }
      const id = createId(clock.getTime());
      const newEntry: CommandEntry<Result> = {
        id,
        command,
        outcome: { status: 'working' },
      };
      commandController = new AbortController();
      const { draft } = getState();
      setState({
        isWorking: true,
        draft: draft.trim() === command ? '' : draft,
        entries: [...getState().entries, newEntry].slice(-MAX_ENTRY_COUNT),
      });
      const outcome = await runCommand(command, commandController.signal).catch(
        (error): CommandOutcome<Result> => ({
          status: 'failed',
          error: toAppError(error),
        }),
      );
      setState({
        isWorking: false,
        entries: getState().entries.map(entry =>
          entry.id === id ? { ...entry, outcome } : entry,
        ),
      });
      void prefillCurrentState(prefillSignal);
    },
    stopCommand: () => commandController?.abort(),
    clearEntries() {
      commandController?.abort();
      setState({ entries: [] });
      void prefillCurrentState(prefillSignal);
    },
  };
}
