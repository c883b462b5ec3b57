import type { HostHandler } from './hostHandler';
import { MODEL_HOSTS } from './modelRegistry';
import { SKILL_HOSTS } from './skills';
import { WIKIPEDIA_HOSTS } from './wikipedia';

/** Every remote host. The local server and the in-process transport both serve this list. */
export const HOST_HANDLERS: HostHandler[] = [
  ...MODEL_HOSTS,
  ...WIKIPEDIA_HOSTS,
  ...SKILL_HOSTS,
];
