import {
  createChat,
  createFillerText,
  generateCold,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from '../harness/testEngine';
import { getTestModelPath } from '../models/testModels';

test('a restored conversation can continue and then roll back to its start', async () => {
  const engine = await loadTestEngine(getTestModelPath('random'));
  const question = createFillerText(1200);
  const path = writeTemporaryFile('');
  await engine.prefill(createChat([question]));
  await engine.saveCache(path);
  await engine.restoreCache(path);
  await generateGreedily(engine, createChat([question, 'Yes', 'Why?']));
  const editedPrompt = createChat([question.slice(0, 100)]);

  const { text } = await generateGreedily(engine, editedPrompt);

  expect(text).toBe(await generateCold(engine, editedPrompt));
});
