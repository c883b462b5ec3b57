import type { ReplyScript } from './replyScript';

export const PROMPT_LAB_REPLIES: ReplyScript[] = [];
