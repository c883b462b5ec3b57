import type { Page } from '@playwright/test';

/** Types into the command field of Mobile Actions or Tiny Garden, and presses the return key. */
export async function sendCommand(page: Page, command: string) {
  const field = page.getByRole('textbox', {
    name: /Tell your phone|Plant, water/,
  });
  await field.fill(command);
  await field.press('Enter');
}
