import { inspect } from 'node:util';
import { createWavFile } from '../../dev/standIns/wavFiles';
import type { Task } from '../../src/types/model';
import { createTestImage } from '../../test/engine/harness/testImage';
import {
  assertNoError,
  queuePickedFile,
  runStoreAction,
  type EvaluationSession,
} from './evaluationSession';
import { scoreActions, scoreGarden, type CaseResult } from './scoreCommands';

/** Resolves with the lines of the task's report, and throws when the task does not work. */
type TaskRun = (session: EvaluationSession) => Promise<string[]>;

function formatAnswer(prompt: string, answer: string): string[] {
  if (answer.trim() === '') {
    throw new Error(`The answer to prompt=${JSON.stringify(prompt)} is empty`);
  }
  return [`> ${prompt}`, ...answer.trim().split('\n')];
}

function formatScore(results: CaseResult[]): string[] {
  const incorrectResults = results.filter(result => !result.isCorrect);
  const formatCalls = (calls: unknown[]): string =>
    inspect(calls, {
      depth: null,
      breakLength: Infinity,
      compact: Infinity,
      maxStringLength: 80,
    });
  return [
    `${results.length - incorrectResults.length} of ${results.length} commands correct`,
    ...incorrectResults.flatMap(({ command, expectedCalls, actualCalls }) => [
      `> ${command}`,
      `  expected ${formatCalls(expectedCalls)}`,
      `  actual   ${formatCalls(actualCalls)}`,
    ]),
  ];
}

/** Makes the next picker return the developer's file, or else a generated one. */
async function queueMediaFile(
  session: EvaluationSession,
  path: string | undefined,
  extension: string,
  createBytes: () => Uint8Array,
): Promise<void> {
  if (path !== undefined) {
    return queuePickedFile(session, path);
  }
  const { fileSystem } = session.services;
  const generatedPath = session.context.createTemporaryPath(extension);
  await fileSystem.writeBytes(generatedPath, createBytes());
  queuePickedFile(session, fileSystem.getAbsolutePath(generatedPath));
}

async function runConversation(
  session: EvaluationSession,
  task: 'chat' | 'image' | 'skills',
  prompt: string,
): Promise<string[]> {
  const { getState } = session.stores[`${task}Conversation`];
  await runStoreAction(session, () => getState().sendMessage(prompt));
  const { messages } = getState();
  const answer = messages.at(-1)!;
  assertNoError(answer.error);
  const toolLines = messages
    .filter(({ role }) => role === 'tool')
    .map(
      ({ toolName, toolArguments }) =>
        `Tool call: ${toolName} ${toolArguments}`,
    );
  return [...formatAnswer(prompt, answer.text), ...toolLines];
}

export const TASK_RUNS: Record<Task, TaskRun> = {
  chat: session =>
    runConversation(
      session,
      'chat',
      'What is 17 times 24? Answer in one sentence.',
    ),
  skills: session =>
    runConversation(session, 'skills', 'Show the Eiffel Tower on a map.'),
  async image(session) {
    await queueMediaFile(
      session,
      session.options.imagePath,
      'png',
      createTestImage,
    );
    await runStoreAction(session, session.stores.photo.getState().pickPhoto);
    return runConversation(session, 'image', 'What is in this picture?');
  },
  async audio(session) {
    await queueMediaFile(session, session.options.audioPath, 'wav', () =>
      createWavFile({ durationSec: 3 }),
    );
    const { getState } = session.stores.transcripts;
    await runStoreAction(session, getState().pickRecording);
    const { capture, transcripts } = getState();
    assertNoError(capture.status === 'failed' ? capture.error : null);
    const { chunks, text } = transcripts[0]!;
    chunks.forEach(chunk => assertNoError(chunk.error));
    // The generated sound holds no speech, so an empty transcript of it is right.
    return session.options.audioPath === undefined
      ? ['> Transcribe a hum without speech', text]
      : formatAnswer('Transcribe', text);
  },
  async promptLab(session) {
    const { getState } = session.stores.promptLab;
    const input =
      'The report is late. Send it by Friday or we miss the launch.';
    getState().updateDraft({ template: 'rewrite', input });
    await runStoreAction(session, getState().runDraft);
    assertNoError(getState().error ?? getState().runs[0]?.error);
    return formatAnswer(`Rewrite: ${input}`, getState().runs[0]!.output);
  },
  actions: async session => formatScore(await scoreActions(session)),
  garden: async session => formatScore(await scoreGarden(session)),
};
