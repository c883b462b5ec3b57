import { CHAT_REPLIES } from './chat';
import { COMMAND_REPLIES } from './commands';
import { MEDIA_REPLIES } from './media';
import { PROMPT_LAB_REPLIES } from './promptLab';
import type { ReplyScript } from './replyScript';
import { SKILL_REPLIES } from './skills';

/** The first script that returns a reply answers the request. */
export const REPLY_SCRIPTS: ReplyScript[] = [
  ...COMMAND_REPLIES,
  ...SKILL_REPLIES,
  ...MEDIA_REPLIES,
  ...PROMPT_LAB_REPLIES,
  ...CHAT_REPLIES,
];
