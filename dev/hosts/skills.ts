import nightWalk from '../../docs/examples/night-walk.json';
import recipeCard from '../../docs/examples/recipe-card.json';
import weather from '../../docs/examples/weather.json';
import {
  createJsonResponse,
  createRedirect,
  type HostHandler,
  type HostResponse,
} from './hostHandler';

const PROOFREADER_MARKDOWN = `---
name: proofreader
description: Corrects spelling and grammar. Use when: the user asks to proofread a text.
---

Correct the spelling and the grammar, and keep the writer's own words.

1. Show the corrected text.
2. List each change in one line.
`;

const DICE_MARKDOWN = `---
name: dice
description: Rolls animated dice.
---

Call the \`run_js\` tool with the number of dice.
`;

const HTML_PAGE: HostResponse = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!DOCTYPE html><title>Skills</title>',
};

const RESPONSES_BY_URL: Record<string, HostResponse> = {
  'https://skills.example/': HTML_PAGE,
  'https://skills.example/weather.json': createJsonResponse(weather),
  'https://skills.example/recipe-card.json': createJsonResponse(recipeCard),
  'https://skills.example/night-walk.json': createJsonResponse(nightWalk),
  'https://skills.example/missing-name.json': createJsonResponse({
    ...recipeCard,
    tools: recipeCard.tools.map(({ name, ...otherFields }) => otherFields),
  }),
  'https://skills.example/proofreader/SKILL.md': {
    status: 200,
    body: PROOFREADER_MARKDOWN,
  },
  'https://skills.example/dice/SKILL.md': { status: 200, body: DICE_MARKDOWN },
  'https://skills.example/dice/scripts/index.html': HTML_PAGE,
  'https://short.example/weather': createRedirect(
    'https://skills.example/weather.json',
  ),
};

const serveSkillFiles: HostHandler = ({ url }) => RESPONSES_BY_URL[url.href];

const serveForecast: HostHandler = ({ url }) => {
  const city = /^https:\/\/weather\.example\/v1\/forecast\/([^/?]+)/.exec(
    url.href,
  )?.[1];
  return city === undefined
    ? undefined
    : createJsonResponse({
        city: decodeURIComponent(city),
        sky: 'light rain',
        celsius: 14,
      });
};

/** The manifests of docs/examples, some faulty skills, and the API that the Weather skill calls. */
export const SKILL_HOSTS: HostHandler[] = [serveSkillFiles, serveForecast];
