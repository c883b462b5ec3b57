import type { Page } from '@playwright/test';
import { expect, getButton, launchApp, openTask } from './preview';

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

/** Launches with the sample history and opens its conversation `title` in the task `tileName`. */
export async function openSampleConversation(
  page: Page,
  title: string,
  tileName = 'AI Chat',
) {
  await launchApp(page, ['history']);
  await openTask(page, tileName);
  await getButton(page, 'History').click();
  await getButton(page, title).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
