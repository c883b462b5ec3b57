import { captureState } from '../helpers/captureState';
import { openSampleConversation, sendMessage } from '../helpers/chat';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('chat without a model', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'AI Chat').click();
  await captureState(page, 'chat-no-model');
  await getButton(page, 'History').click();
  await captureState(page, 'chat-history-empty');
});

test('new chat', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  await captureState(page, 'chat-empty');
  await getButton(page, 'Parameters').click();
  await captureState(page, 'chat-parameters');
  await getButton(page, 'Done').click();
  await getButton(page, 'System prompt').click();
  await captureState(page, 'chat-system-prompt');
});

test('streaming reply', async ({ page }) => {
  await openSampleConversation(page, 'Train speed');
  await page.getByRole('switch', { name: 'Thinking' }).click();
  await getButton(page, 'Reasoning').click();
  await page.evaluate(
    () =>
      void window.standIns.engine
        .queueManualReply()
        .emitTokens(['One mile is 1.609 km, so divide 120 by'], 'reasoning'),
  );
  await sendMessage(page, 'And in miles per hour?');
  await captureState(page, 'chat-streaming');
});

test('incomplete replies', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat', 'Gemma 3 1B');
  await page.evaluate(
    () =>
      void window.standIns.engine
        .queueManualReply()
        .emitTokens(['One, two, three']),
  );
  await sendMessage(page, 'Count to ten');
  await getButton(page, 'Stop').click();
  await page.evaluate(() => window.standIns.engine.queueReply(''));
  await sendMessage(page, 'Go on');
  await page.evaluate(() => window.standIns.engine.failNext('generate'));
  await sendMessage(page, 'Are you there?');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'chat-incomplete');
  await page.evaluate(() => void window.standIns.engine.queueManualReply());
  await getButton(page, 'Retry').click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(
      'A draft that goes on for long enough to need several lines of the field. '.repeat(
        2,
      ),
    );
  await captureState(page, 'chat-waiting');
});

test('context limit', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  const longText = 'All work and no play makes a dull day. ';
  await sendMessage(page, longText.repeat(1000));
  await captureState(page, 'chat-too-long');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.evaluate(
    text =>
      window.standIns.engine.queueReply(
        ...Array(5).fill(text),
        'Briefly: take a break.',
      ),
    longText.repeat(200),
  );
  for (let index = 0; index < 5; index += 1) {
    await sendMessage(page, 'Go on');
  }
  await sendMessage(page, 'Sum that up');
  await expect(
    page.getByText('no longer sees the oldest messages'),
  ).toBeVisible();
  await captureState(page, 'chat-context-limit');
});

test('editing', async ({ page }) => {
  await openSampleConversation(page, 'Times tables');
  await getButton(page, 'What is 59').click();
  await captureState(page, 'chat-message-menu');
  await getButton(page, 'Edit and resend').click();
  await expect(getButton(page, 'Resend')).toBeVisible();
  await captureState(page, 'chat-edit');
  await getButton(page, 'Resend').click();
  await captureState(page, 'chat-edit-confirm');
});

test('reading without a model', async ({ page }) => {
  await openSampleConversation(page, 'Train speed');
  await page.evaluate(() => window.standIns.engine.failNext('load'));
  await getButton(page, 'Change model').click();
  await getButton(page, 'Gemma 3 1B').click();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'chat-read-only');
});

test('scrolled away from the end', async ({ page }) => {
  await openSampleConversation(page, 'Times tables');
  await page
    .getByLabel('Conversation', { exact: true })
    .evaluate(list => list.scrollBy(0, -900));
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await captureState(page, 'chat-scrolled');
});

test('history', async ({ page }) => {
  await openSampleConversation(page, 'Train speed');
  await getButton(page, 'History').click();
  await captureState(page, 'chat-history');
  await page.getByRole('searchbox').fill('flour');
  await captureState(page, 'chat-history-search');
  await getButton(page, 'Options for Sourdough').click();
  await captureState(page, 'chat-history-menu');
  await getButton(page, 'Rename').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureState(page, 'chat-history-rename');
});
