import type { ReplyScript } from './replyScript';

export const MEDIA_REPLIES: ReplyScript[] = [];
