import type { ReplyScript } from './replyScript';

export const CHAT_REPLIES: ReplyScript[] = [];
