import { renderCalls } from '../../../test/helpers/commandReplies';
import {
  flushPromises,
  getNoticeError,
  startRuntimeWithModel,
} from '../../../test/helpers/testRuntime';
import { MAX_COMMAND_LENGTH } from '../commandLog';

const PLANT_ROSE = renderCalls(['plant_seed', { seed: 'rose', plots: [1] }]);

function getUserText(prompt) {
  return prompt.messages.at(-1).text;
}

afterEach(() => jest.useRealTimers());

test.each(['actions', 'garden'])(
  'prefills all of the %s prompt except the command',
  async task => {
    jest.useFakeTimers();
    const { stores, engine } = await startRuntimeWithModel();

    await stores[task].getState().prefillPrompt();
    await stores[task].getState().sendCommand('Do it');

    const [system, user] = engine.prefills[0].messages;
    expect(engine.requests[0].prompt.messages).toEqual([
      system,
      { role: 'user', text: `${user.text} Do it` },
    ]);
  },
);

test('prefills the changed board after a command', async () => {
  const { stores, engine } = await startRuntimeWithModel();
  engine.queueReply(PLANT_ROSE);

  await stores.garden.getState().sendCommand('Plant a rose');
  await flushPromises();

  expect(getUserText(engine.prefills.at(-1))).toContain('Plots with rose: 1');
});

test('prefills the new time when the minute changes', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 59, 50) });
  const { stores, engine } = await startRuntimeWithModel();
  await stores.actions.getState().prefillPrompt(new AbortController().signal);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getUserText(engine.prefills.at(-1))).toContain(
    '2027-01-12T00:00:00\nDay of week is Tuesday',
  );
});

test('prefills nothing after its signal aborts', async () => {
  jest.useFakeTimers();
  const { stores, engine } = await startRuntimeWithModel();
  const controller = new AbortController();
  await stores.actions.getState().prefillPrompt(controller.signal);

  controller.abort();
  await stores.actions.getState().sendCommand('Turn on the flashlight');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(engine.prefills).toHaveLength(1);
});

test('gives the model the local time of the send, not of the prefill', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 50) });
  const { stores, engine } = await startRuntimeWithModel();
  await stores.actions.getState().prefillPrompt();

  jest.setSystemTime(new Date(2027, 0, 12, 0, 5));
  await stores.actions.getState().sendCommand('Lunch tomorrow');

  expect(getUserText(engine.requests[0].prompt)).toContain(
    '2027-01-12T00:05:00',
  );
});

test('applies nothing of a stopped command', async () => {
  const { stores, engine } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const sending = stores.garden.getState().sendCommand('Plant a rose');
  await reply.emitTokens([PLANT_ROSE]);

  stores.garden.getState().stopCommand();
  await sending;

  expect(stores.garden.getState().garden.plots[0].plant).toBeUndefined();
});

test('ignores a command while another one is working', async () => {
  const { stores, engine } = await startRuntimeWithModel();
  const { sendCommand } = stores.garden.getState();

  await Promise.all([sendCommand('Plant a rose'), sendCommand('Plant a rose')]);

  expect(engine.requests).toHaveLength(1);
});

test('refuses an overlong command and keeps it in the draft', async () => {
  const { stores } = await startRuntimeWithModel();
  const command = 'a'.repeat(MAX_COMMAND_LENGTH + 1);
  stores.actions.getState().setDraft(command);

  await stores.actions.getState().sendCommand(command);

  expect(getNoticeError({ stores }).code).toBe('commandTooLong');
  expect(stores.actions.getState()).toMatchObject({
    draft: command,
    entries: [],
  });
});

test('keeps the draft when a suggestion is sent', async () => {
  const { stores } = await startRuntimeWithModel();
  stores.actions.getState().setDraft('Email Sam');

  await stores.actions.getState().sendCommand('Turn on the flashlight');

  expect(stores.actions.getState().draft).toBe('Email Sam');
});

test('leaves the garden unchanged when it cannot be saved', async () => {
  const { stores, engine, services } = await startRuntimeWithModel();
  engine.queueReply(PLANT_ROSE);
  services.storage.isWriteFailing = true;

  await stores.garden.getState().sendCommand('Plant a rose');

  const { garden, entries } = stores.garden.getState();
  expect(entries[0].outcome.error.code).toBe('saveFailed');
  expect(garden.plots[0].plant).toBeUndefined();
});

test('restores the garden after a restart', async () => {
  const { stores, engine, restart } = await startRuntimeWithModel();
  engine.queueReply(PLANT_ROSE);
  await stores.garden.getState().sendCommand('Plant a rose');

  expect(restart().stores.garden.getState().garden.plots[0].plant).toBe('rose');
});
