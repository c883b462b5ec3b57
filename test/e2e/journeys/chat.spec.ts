import { openSampleConversation, sendMessage } from '../helpers/chat';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('a question with Thinking is answered, renamed and found again', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  await page.getByRole('switch', { name: 'Thinking' }).click();
  await page.evaluate(() =>
    window.standIns.engine.queueReply({
      reasoning: 'Triple seventeen.',
      text: 'It is 51.',
    }),
  );
  await sendMessage(page, 'What is 17 × 3?');
  await getButton(page, 'Reasoning').click();
  await expect(page.getByText('Triple seventeen.')).toBeVisible();

  await getButton(page, 'New conversation').click();
  await getButton(page, 'History').click();
  await getButton(page, 'Options for').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Arithmetic');
  await getButton(page, 'Save').click();
  await page.getByRole('searchbox').fill('arith');
  await getButton(page, 'Arithmetic').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('It is 51.')).toBeInViewport();
});

test('the list follows a long reply until the user scrolls up, and a button returns to its end', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  const reply = await page.evaluateHandle(() =>
    window.standIns.engine.queueManualReply(),
  );
  const emitText = (text: string) =>
    reply.evaluate(
      (manualReply, token) => manualReply.emitTokens([token]),
      text,
    );
  await sendMessage(page, 'Tell me a long story');
  await emitText(`${'A paragraph.\n\n'.repeat(60)}The middle.\n\n`);
  await expect(page.getByText('The middle.')).toBeInViewport();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -10_000);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await emitText(`${'A paragraph.\n\n'.repeat(20)}The end.`);
  await expect(page.getByText('The end.')).toBeAttached();
  await expect(getButton(page, 'Tell me a long story')).toBeInViewport();

  await getButton(page, 'Jump to latest').click();
  await expect(page.getByText('The end.')).toBeInViewport();
});

test('a long conversation opens at its end and pages back to its start', async ({
  page,
}) => {
  await openSampleConversation(page, 'Times tables');
  await expect(page.getByText('60 × 7 is')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('What is 1 × 7?')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });

  await expect(page.getByText('60 × 7 is')).not.toBeAttached();
});

test('the last field of a sheet and its action stay in view in a short window', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  await getButton(page, 'Parameters').click();
  const field = page.getByRole('textbox', {
    name: 'Maximum output tokens value',
  });
  await field.click();

  // The room that a keyboard leaves on a small phone.
  await page.setViewportSize({ width: 320, height: 340 });

  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('a sheet that was dismissed by its scrim opens again', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  await getButton(page, 'System prompt').click();
  await page.getByRole('textbox', { name: 'Instructions' }).click();

  await page.mouse.click(200, 150);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'System prompt').click();

  await expect(getButton(page, 'Done')).toBeInViewport();
});
