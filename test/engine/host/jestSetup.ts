import { installLlamaBindings } from './hostAddon';

installLlamaBindings();
