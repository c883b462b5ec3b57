import type { ReplyScript } from './replyScript';

export const SKILL_REPLIES: ReplyScript[] = [];
