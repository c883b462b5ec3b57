import type { HostHandler } from './hostHandler';

export const WIKIPEDIA_HOSTS: HostHandler[] = [];
