import actions from './locales/actions/en.json';
import audio from './locales/audio/en.json';
import benchmark from './locales/benchmark/en.json';
import chat from './locales/chat/en.json';
import common from './locales/common/en.json';
import coreErrors from './locales/errors/en.json';
import garden from './locales/garden/en.json';
import home from './locales/home/en.json';
import image from './locales/image/en.json';
import markdown from './locales/markdown/en.json';
import models from './locales/models/en.json';
import promptLab from './locales/promptLab/en.json';
import settings from './locales/settings/en.json';
import skills from './locales/skills/en.json';

/** User text by error code. A feature's codes stand under `errors` in its own namespace. */
const errors = {
  ...coreErrors,
  ...actions.errors,
  ...audio.errors,
  ...benchmark.errors,
  ...image.errors,
  ...models.errors,
  ...skills.errors,
};

export type ErrorCode = keyof typeof errors;

export const ENGLISH_RESOURCES = {
  actions,
  audio,
  benchmark,
  chat,
  common,
  errors,
  garden,
  home,
  image,
  markdown,
  models,
  promptLab,
  settings,
  skills,
};
