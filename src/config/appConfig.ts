import bundledCatalog from '../data/catalog.json';
import type { AppConfig } from '../types/services';

export const APP_CONFIG: AppConfig = {
  catalogUrl: '',
  communityUrl:
    'https://github.com/google-ai-edge/gallery/discussions/categories/skills',
  contactUrl: '',
  bundledCatalog,
};
