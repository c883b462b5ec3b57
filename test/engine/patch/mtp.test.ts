import { completionLog } from '../harness/completionLog';
import {
  createChat,
  createFillerText,
  generateCold,
  generateGreedily,
  loadTestEngine,
} from '../harness/testEngine';
import { getTestModelPath } from '../models/testModels';

const QUESTIONS = [
  createFillerText(900),
  'Why?',
  createFillerText(200, 3),
  'And?',
];
const ANSWER_TOKENS = 48;

async function runConversationWithMtp() {
  const engine = await loadTestEngine(getTestModelPath('twoLetter'), {
    drafterPath: getTestModelPath('drafter'),
  });
  const messages: string[] = [];
  const turns = [];
  for (const question of QUESTIONS) {
    const prompt = createChat([...messages, question]);
    const { text } = await generateGreedily(engine, prompt, ANSWER_TOKENS);
    messages.push(question, text);
    turns.push({
      question,
      prompt,
      text,
      ...completionLog.getLastGeneration(),
    });
  }
  return turns;
}

test('with drafts accepted, every turn equals non-speculative output', async () => {
  const plainEngine = await loadTestEngine(getTestModelPath('twoLetter'));

  const turns = await runConversationWithMtp();

  const acceptedCount = turns.reduce(
    (sum, turn) => sum + turn.result.draft_tokens_accepted,
    0,
  );
  expect(acceptedCount).toBeGreaterThan(ANSWER_TOKENS / 2);
  for (const { prompt, text } of turns) {
    expect(text).toBe(await generateCold(plainEngine, prompt, ANSWER_TOKENS));
  }
});

test('every follow-up reuses the earlier questions and answers', async () => {
  const turnMarkupTokenCount = 18;

  for (const turn of (await runConversationWithMtp()).slice(1)) {
    // Each verification batch holds its drafts and one token that the model sampled itself.
    const { draft_tokens, draft_tokens_accepted } = turn.result;
    const verifiedCount = draft_tokens + ANSWER_TOKENS - draft_tokens_accepted;
    expect(turn.evaluatedTokenCount - verifiedCount).toBeLessThanOrEqual(
      turn.question.length + turnMarkupTokenCount,
    );
  }
});

test('drafting on the threads of the model leaves the output unchanged', async () => {
  const weightsPath = getTestModelPath('twoLetter');
  const prompt = createChat(['Why?']);
  const expectedText = await generateCold(
    await loadTestEngine(weightsPath),
    prompt,
    ANSWER_TOKENS,
  );
  const engine = await loadTestEngine(weightsPath, {
    drafterPath: getTestModelPath('drafter'),
    threadCount: 2,
  });

  const { text } = await generateGreedily(engine, prompt, ANSWER_TOKENS);

  expect(text).toBe(expectedText);
});
