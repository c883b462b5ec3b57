import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';
import { askWithSkills, previewSkillLink } from '../helpers/skills';

test('a question shows a Wikipedia card with its picture, then the answer', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Agent Skills');

  await getButton(page, 'Who designed the Eiffel Tower?').click();

  await expect(
    page.getByRole('img', { name: 'Picture of Eiffel Tower' }).first(),
  ).toBeVisible();
  await expect(page.getByText('Two engineers')).toBeVisible();
});

test('a skill is loaded from a URL, allowed, used and revoked', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Agent Skills');
  await getButton(page, 'Manage skills').click();
  await getButton(page, 'Load from URL').click();
  await previewSkillLink(page, 'skills.example/weather.json ');
  await getButton(page, 'Add skill').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();

  await askWithSkills(page, 'How is the weather in Oslo?');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('light rain')).toBeVisible();

  await getButton(page, 'Manage skills').click();
  await getButton(page, 'Details of Weather').click();
  await getButton(page, 'Revoke weather.example').click();
  await expect(page.getByText('Asks you first')).toBeVisible();
});
