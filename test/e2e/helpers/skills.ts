import type { Page } from '@playwright/test';
import { getButton } from './preview';

export async function askWithSkills(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Ask with skills' }).fill(text);
  await getButton(page, 'Send').click();
}

/** In the open "Load from URL" sheet. */
export async function previewSkillLink(page: Page, link: string) {
  await page.getByRole('textbox', { name: 'Skill link' }).fill(link);
  await getButton(page, 'Preview').click();
}
