import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ACTION_VOCABULARY } from '../../src/services/actions/actionVocabulary';
import { createCommandInterpreter } from '../../src/services/commands/commandInterpreter';
import { GARDEN_VOCABULARY } from '../../src/services/garden/gardenVocabulary';
import {
  renderCalls,
  renderFunctionGemmaCall,
} from '../helpers/commandReplies';
import { completionLog } from './harness/completionLog';
import { startEngineRuntime } from './harness/engineApp';
import { createTemporaryDirectory } from './harness/testEngine';
import { createRandomModel } from './models/gemmaModels';
import { writeGguf } from './models/gguf';
import {
  getFunctionGemmaModelPath,
  getScriptedModelPath,
  getTestModelPath,
} from './models/testModels';

const COMMANDS = [
  'Turn on the flashlight',
  'Plant roses in the top row',
  '<end_of_turn>"}]',
  '把灯打开 🌻',
  'x',
  'Email Sam',
];
/** The generated vocabulary has one token per character. */
const CONTEXT_LENGTH = 16_384;

/** Unlike the shared `random` model, it can pick any token: markers, raw bytes and the end of the turn. */
function writeUnrestrictedModel() {
  const { metadata, tensors } = createRandomModel(() => {});
  const template = readFileSync(join(__dirname, 'models/gemma4.jinja'), 'utf8');
  const path = join(createTemporaryDirectory(), 'unrestricted.gguf');
  writeGguf(path, {
    metadata: { ...metadata, 'tokenizer.chat_template': template },
    tensors,
  });
  return path;
}

/** Removes "no action", which random weights would otherwise choose most of the time. */
function requireCalls(inference) {
  return {
    generate: (request, options) =>
      inference.generate(
        {
          ...request,
          grammar: request.grammar.replace(/^root ::= .*/m, 'root ::= calls'),
        },
        options,
      ),
  };
}

describe.each(['chatTemplate', 'functionGemma'] as const)(
  'in the format %s',
  promptFormat => {
    const modelChanges = { promptFormat, contextLength: CONTEXT_LENGTH };

    test.each(['actions', 'garden'] as const)(
      'random weights give %s only valid calls or no action',
      async task => {
        const { stores } = await startEngineRuntime(
          { weights: writeUnrestrictedModel() },
          modelChanges,
        );

        for (const command of COMMANDS) {
          await stores[task].getState().sendCommand(command);
        }

        const outcomes = stores[task]
          .getState()
          .entries.map(entry => entry.outcome);
        expect(outcomes).toEqual(
          COMMANDS.map(() =>
            expect.objectContaining({
              status: expect.stringMatching(/^(understood|noAction)$/),
            }),
          ),
        );
      },
    );

    test.each([...ACTION_VOCABULARY.tools, ...GARDEN_VOCABULARY.tools])(
      'random weights that must call $name end with valid calls',
      async tool => {
        const { context, model } = await startEngineRuntime(
          { weights: writeUnrestrictedModel() },
          modelChanges,
        );
        const interpreter = createCommandInterpreter(
          requireCalls(context.inference),
          { ...ACTION_VOCABULARY, tools: [tool] },
        );

        const { status } = await interpreter.interpretCommand(
          model,
          { stateText: '', command: 'Go' },
          new AbortController().signal,
        );

        expect(status).toBe('understood');
      },
    );

    test.each(['actions', 'garden'] as const)(
      'a prefill leaves at most an eighth of the %s prompt to evaluate',
      async task => {
        const { stores, services } = await startEngineRuntime(
          { weights: getTestModelPath('random') },
          modelChanges,
        );
        services.clock.getTime = () => Date.UTC(2027, 0, 11);

        await stores[task].getState().prefillPrompt();
        await stores[task]
          .getState()
          .sendCommand('Plant sunflowers in the top row');

        const { evaluatedTokenCount, result } =
          completionLog.getLastGeneration();
        expect(evaluatedTokenCount).toBeLessThan(result.tokens_evaluated / 8);
      },
    );
  },
);

test('a JSON call of a model with a chat template becomes a waiting request', async () => {
  const weights = getScriptedModelPath({
    reply: renderCalls(['show_map', { query: 'Rome' }]),
  });
  const { stores } = await startEngineRuntime({ weights });

  await stores.actions.getState().sendCommand('Where is Rome?');

  expect(Object.values(stores.actions.getState().requestsById)).toEqual([
    { action: { kind: 'map', query: 'Rome' }, status: 'waiting' },
  ]);
});

test('a FunctionGemma call plants the garden', async () => {
  const call = renderFunctionGemmaCall(
    'plant_seed{plots:[2],seed:<escape>tulip<escape>}',
  );
  const weights = getFunctionGemmaModelPath({
    reply: `${call}<start_function_response>`,
  });
  const { stores } = await startEngineRuntime(
    { weights },
    { promptFormat: 'functionGemma' },
  );

  await stores.garden.getState().sendCommand('A tulip in plot 2');

  expect(stores.garden.getState().garden.plots[1].plant).toBe('tulip');
});
