import type { HostHandler } from './hostHandler';

export const SKILL_HOSTS: HostHandler[] = [];
