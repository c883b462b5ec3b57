import type { Page } from '@playwright/test';
import { captureState } from '../helpers/captureState';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';
import { askWithSkills, previewSkillLink } from '../helpers/skills';

async function openAgentSkills(
  page: Page,
  scenario: 'library' | 'history' = 'library',
) {
  await launchApp(page, [scenario]);
  await openTask(page, 'Agent Skills');
}

async function openSkillList(page: Page, scenario?: 'history') {
  await openAgentSkills(page, scenario);
  await getButton(page, 'Manage skills').click();
}

function scrollToButton(page: Page, name: string) {
  return getButton(page, name).evaluate(element => element.scrollIntoView());
}

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, name);
}

test('skills: empty and switches', async ({ page }) => {
  await openAgentSkills(page);
  await captureState(page, 'skills-empty');
  await getButton(page, '3 skills on').click();
  await captureState(page, 'skills-switches');
});

test('skills: article, map and step details', async ({ page }) => {
  await openAgentSkills(page);
  await askWithSkills(
    page,
    'Who designed the Eiffel Tower? Show me where it is.',
  );
  await expect(page.getByText('Two engineers')).toBeVisible();
  await captureState(page, 'skills-cards', () =>
    scrollToButton(page, 'Wikipedia'),
  );
  await getButton(page, 'Wikipedia').click();
  await captureState(page, 'skills-step-details');
});

test('skills: summary cards', async ({ page }) => {
  await openAgentSkills(page, 'history');
  await askWithSkills(page, 'Make a summary card about the Moon');
  await expect(page.getByText('at a glance')).toBeVisible();
  await captureState(page, 'skills-summary', () =>
    scrollToButton(page, 'Summary card'),
  );
  await askWithSkills(page, 'A recipe for pancakes');
  await captureWhenVisible(page, 'Enjoy!', 'skills-recipe');
});

test('skills: lookups without an article', async ({ page }) => {
  await openAgentSkills(page);
  await askWithSkills(page, 'Look up Xyzzy');
  await expect(page.getByText('from memory')).toHaveCount(1);
  await askWithSkills(page, 'Look up 404');
  await captureWhenVisible(page, 'Needs internet', 'skills-failures');
  await askWithSkills(page, 'Look up Timeout');
  await captureWhenVisible(page, 'Running', 'skills-running');
});

test('skills: consent and confirmation', async ({ page }) => {
  await openAgentSkills(page, 'history');
  await askWithSkills(page, 'How is the weather in Oslo?');
  await captureWhenVisible(page, 'Contact weather.example?', 'skills-consent');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('light rain')).toBeVisible();
  await askWithSkills(page, 'It is dark here');
  await captureWhenVisible(page, 'Confirm action', 'skills-device');
});

test('skills: list, details and removal', async ({ page }) => {
  await openSkillList(page, 'history');
  await captureState(page, 'skills-list');
  await getButton(page, 'Details of Weather').click();
  await captureState(page, 'skills-details');
  await getButton(page, 'Check for update').click();
  await captureWhenVisible(page, 'Already up to date', 'skills-up-to-date');
  await getButton(page, 'Done').click();
  await getButton(page, 'Details of Weather').click();
  await getButton(page, 'Remove').click();
  await captureState(page, 'skills-remove');
});

test('skills: load from URL', async ({ page }) => {
  await openSkillList(page);
  await captureState(page, 'skills-list-fresh');
  await getButton(page, 'Load from URL').click();
  await captureState(page, 'skills-load');
  await previewSkillLink(page, 'https://skills.example/missing-name.json');
  await captureWhenVisible(page, 'tools[0].name', 'skills-load-error');
  await previewSkillLink(page, 'https://short.example/weather');
  await captureWhenVisible(page, 'another site', 'skills-load-redirect');
  await getButton(page, 'Continue to').click();
  await captureWhenVisible(page, 'Add skill', 'skills-preview');
  await getButton(page, 'Back').click();
  await previewSkillLink(page, 'https://skills.example/proofreader');
  await captureWhenVisible(page, 'Add skill', 'skills-preview-instructions');
});

test('skills: load from URL while offline', async ({ page }) => {
  await openSkillList(page);
  await page.evaluate(() =>
    window.standIns.network.setStatus({ isOnline: false }),
  );
  await getButton(page, 'Load from URL').click();
  await previewSkillLink(page, 'https://skills.example/weather.json');
  await captureWhenVisible(page, 'Needs internet', 'skills-load-offline');
});
