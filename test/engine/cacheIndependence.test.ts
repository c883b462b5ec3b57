import fc from 'fast-check';
import { stopNextCompletion } from './harness/nativeStop';
import {
  createChat,
  createFillerText,
  generateCold,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from './harness/testEngine';
import { createTestImage } from './harness/testImage';
import { getTestModelPath } from './models/testModels';

/** Few distinct values, so that the prompts of one run share prefixes. */
const conversation = fc.record({
  color: fc.constantFrom(undefined, undefined, 'red', 'blue'),
  questionLength: fc.constantFrom(0, 30, 600),
  answerLength: fc.constantFrom(undefined, 20, 300),
});

const step = fc.record({
  action: fc.constantFrom('generate', 'prefill', 'save', 'restore'),
  stopDelayMs: fc.constantFrom(undefined, undefined, 0, 5, 20),
  conversation,
});

function createPrompt({ color, questionLength, answerLength }, imagePaths) {
  const question = {
    role: 'user',
    text: createFillerText(questionLength),
    media: color && { kind: 'image', path: imagePaths[color] },
  } as const;
  return createChat(
    answerLength === undefined
      ? [question]
      : [question, createFillerText(answerLength, 5), 'Why?'],
  );
}

test.each([
  { name: 'an attention model', model: 'random' },
  { name: 'a model with MTP', model: 'twoLetter', drafter: 'drafter' },
  { name: 'a hybrid model', model: 'hybrid' },
] as const)(
  'no sequence of calls changes the next result of $name',
  async ({ model, drafter }) => {
    const engine = await loadTestEngine(getTestModelPath(model), {
      drafterPath: drafter && getTestModelPath(drafter),
    });
    const coldEngine = await loadTestEngine(getTestModelPath(model));
    await engine.loadProjector(getTestModelPath('projector'));
    await coldEngine.loadProjector(getTestModelPath('projector'));
    const imagePaths = {
      red: writeTemporaryFile(createTestImage('red')),
      blue: writeTemporaryFile(createTestImage('blue')),
    };
    const cachePath = writeTemporaryFile('');

    async function runStep({ action, stopDelayMs, conversation }) {
      if (action === 'save') {
        return engine.saveCache(cachePath);
      }
      if (action === 'restore') {
        // The file may be empty, or hold an empty cache.
        return engine.restoreCache(cachePath).catch(() => {});
      }
      if (stopDelayMs !== undefined) {
        stopNextCompletion(stopDelayMs, engine.stop);
      }
      const prompt = createPrompt(conversation, imagePaths);
      return action === 'prefill'
        ? engine.prefill(prompt)
        : generateGreedily(engine, prompt);
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 2, maxLength: 5 }),
        conversation,
        async (steps, lastConversation) => {
          for (const nextStep of steps) {
            await runStep(nextStep);
          }
          const prompt = createPrompt(lastConversation, imagePaths);

          const { text } = await generateGreedily(engine, prompt);

          expect(text).toBe(await generateCold(coldEngine, prompt));
        },
      ),
      { seed: 1, numRuns: 30, endOnFailure: true },
    );
  },
);
