import type { ReplyScript } from './replyScript';

export const COMMAND_REPLIES: ReplyScript[] = [];
